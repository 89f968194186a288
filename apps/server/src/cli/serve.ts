import { fileURLToPath } from 'node:url';
import { firstAccountLink } from '#features/accounts';
import { openServices } from '#platform/services';
import { type Mode, readSettings } from '#platform/settings';
import { createApp } from '../app.ts';
import { startBackgroundWork } from '../background.ts';
import { seedDemo } from '../demo/index.ts';
import type { Command } from './command.ts';

async function serve(mode: Mode) {
  const settings = readSettings(mode, process.env);
  const services = await openServices(settings);
  const app = await createApp(services, fileURLToPath(new URL('web', import.meta.url)));
  if (settings.isDemo) await seedDemo(app, services);
  await app.listen({ port: settings.port, host: settings.host }).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall ? new Error(`Settings HOST and PORT: ${error.message}`) : error;
  });
  const stopWork = startBackgroundWork(services, (error) =>
    app.log.error({ stack: (error as Error).stack }, 'background work failed'),
  );

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await Promise.all([app.close(), stopWork()]);
      await services.close();
    });
  }

  console.log(`\nPayables is ready at ${settings.publicUrl}, with its data in ${settings.dataDir}`);
  const link = settings.isDemo ? null : await firstAccountLink(services);
  if (link) console.log(`Create the first account here (the link works once):\n${link}`);
  if (settings.isDemo) console.log('Open it and tap a role to sign in.');
}

export const start: Command = { takes: [], summary: 'Serve real data', run: () => serve('real') };
export const demo: Command = { takes: [], summary: 'Serve a sample company', run: () => serve('demo') };
