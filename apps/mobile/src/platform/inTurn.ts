const lastInLine = new Map<string, Promise<unknown>>();

/** Runs `work` once all earlier work of that name has ended: in every tab, where the browser has locks. */
export async function inTurn<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  // Phones have one copy of the app, and browsers withhold locks from a server on plain HTTP.
  const locks = globalThis.navigator?.locks as LockManager | undefined;
  const run = async () => (locks ? await locks.request(`payables.${name}`, work) : work());
  const turn = (lastInLine.get(name) ?? Promise.resolve()).then(run, run);
  lastInLine.set(name, turn);
  return turn;
}
