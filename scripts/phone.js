// Behind `npm run phone`: serves the app to a phone through Expo. Further arguments go to `expo start`.
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { install } from './lib/install.js';
import { root, run, step } from './lib/run.js';

const onLocalNetwork = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const serverUrl = `http://${onLocalNetwork?.address ?? 'localhost'}:${process.env.PORT ?? 4000}`;

await install();
console.log(`
1. In another terminal, start a server that the phone can reach: HOST=0.0.0.0 npm run demo
2. Scan the code below with Expo Go, on a phone in the same network.
3. On the sign-in screen, check that the server's address is ${serverUrl}`);
await step('Starting Expo', () =>
  run('npx', ['expo', 'start', ...process.argv.slice(2)], { cwd: join(root, 'apps/mobile') }),
);
