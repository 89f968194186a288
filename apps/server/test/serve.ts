import { once } from 'node:events';
import { createServer } from 'node:http';
import { openServices } from '#platform/services';
import { createApp } from '../src/app.ts';

async function openServer(settings, clock) {
  const services = await openServices(settings, clock);
  const app = await createApp(services);
  await app.ready();
  return { app, services, close: () => app.close().then(() => services.close()) };
}

/**
 * Serves an installation on loopback. Where it has a shared database and store, two servers start together and take
 * requests in turn, until `loseTwin`.
 */
export async function serve(settings, { port = 0, clock } = {}) {
  const count = settings.databaseUrl && settings.s3 ? 2 : 1;
  const servers = await Promise.all(Array.from({ length: count }, () => openServer(settings, clock)));
  let turn = 0;
  const front = createServer({ keepAliveTimeout: 72_000 }, (request, response) =>
    servers[turn++ % servers.length].app.routing(request, response),
  );
  await once(front.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${front.address().port}`,
    services: servers[0].services,
    loseTwin: () => servers.splice(1)[0]?.close(),
    async stop() {
      await once(front.close(), 'close');
      for (const server of servers) await server.close();
    },
  };
}
