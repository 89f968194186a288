#!/usr/bin/env node
import { runCommand } from './cli/index.ts';

const code = await runCommand(process.argv.slice(2));
// A server that failed to start may still hold a connection or a timer.
if (code !== 0) process.exit(code);
