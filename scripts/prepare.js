// npm runs `prepare` after each install in a checkout, which needs no build, and when another project installs this
// one from git, which does. Only then is npm's own project a different folder.
import { realpathSync } from 'node:fs';
import { root } from './lib/run.js';

if (realpathSync(process.env.npm_config_local_prefix ?? root) !== realpathSync(root)) await import('./build.js');
