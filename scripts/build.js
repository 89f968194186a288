// Builds what is stale into dist/. `npm run build -- server` or `-- web` builds only that part.
import { buildServer } from './lib/build-server.js';
import { buildWeb } from './lib/build-web.js';
import { install } from './lib/install.js';

const only = process.argv[2];

await install();
if (only !== 'web') await buildServer();
if (only !== 'server') await buildWeb();
