// The entry of the bundle that in-process.ts builds: the real demo server, less its socket and its sample company.
import { createApp } from '../../apps/server/src/app.ts';
import { openServices } from '../../apps/server/src/platform/services.ts';
import { readSettings } from '../../apps/server/src/platform/settings.ts';
import type { Transport } from './client.ts';

export async function openServer(dataDir: string, clock: () => Date) {
  const services = await openServices(readSettings('demo', { DATA_DIR: dataDir }), clock);
  const app = await createApp(services);
  const transport: Transport = async (call) => {
    const { statusCode, rawPayload } = await app.inject(call);
    return { status: statusCode, bytes: rawPayload };
  };
  return { transport, close: () => app.close().then(services.close) };
}
