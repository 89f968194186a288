// Behind `npm start` and `npm run demo`: installs and builds what is missing, then serves.
import { buildServer } from './lib/build-server.js';
import { buildWeb } from './lib/build-web.js';
import { install } from './lib/install.js';

await install();
if (!(await buildServer())) process.exit(1);
if (!(await buildWeb()))
  console.error('Starting anyway: the API works, and the last good web app is served if there is one.');

// In this process, so that the server reads the same arguments and gets the signals itself.
await import('../dist/payables.js');
