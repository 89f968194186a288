import { openServices, type Services } from '#platform/services';
import { readSettings } from '#platform/settings';

/** One task of the `payables` command. Throwing prints the error's message and exits with 1. */
export interface Command {
  /** The names of its arguments, all of them required. */
  takes: string[];
  summary: string;
  run(...args: string[]): Promise<void>;
}

/** Opens the installation that the settings point to for one piece of work. A server may be running on it. */
export async function withInstallation<Result>(work: (services: Services) => Promise<Result>) {
  const services = await openServices(readSettings('real', process.env));
  return work(services).finally(() => services.close());
}
