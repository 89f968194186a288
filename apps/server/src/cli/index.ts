import { backup, restore } from './backup.ts';
import type { Command } from './command.ts';
import { moveToPostgres } from './move-to-postgres.ts';
import { resetPassword } from './reset-password.ts';
import { demo, start } from './serve.ts';
import { verify } from './verify.ts';

const commands = new Map<string, Command>([
  ['start', start],
  ['demo', demo],
  ['backup', backup],
  ['restore', restore],
  ['verify', verify],
  ['move-to-postgres', moveToPostgres],
  ['reset-password', resetPassword],
]);

const callOf = (name: string, { takes }: Command) => [name, ...takes].join(' ');

const usage = () => `Usage: payables COMMAND

${[...commands].map(([name, command]) => `  ${callOf(name, command).padEnd(26)}${command.summary}`).join('\n')}

Settings are environment variables. docs/running.md explains them.`;

/** Runs a command line and gives its exit code. A server keeps running afterwards. */
export async function runCommand([name = '', ...args]: string[]) {
  if ([name, ...args].some((word) => word === '--help' || word === '-h')) {
    console.log(usage());
    return 0;
  }
  const command = commands.get(name);
  if (command?.takes.length !== args.length) {
    console.error(command ? `Usage: payables ${callOf(name, command)}` : usage());
    return 2;
  }
  try {
    await command.run(...args);
    return 0;
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    return 1;
  }
}
