/**
 * Runs `work` now, and again `everyMs` after each run ends, or at once where it answers that more may be waiting.
 * The function returned stops it, once the run in hand is done.
 */
export function repeat(everyMs: number, work: () => Promise<boolean | void>, report: (error: unknown) => void) {
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;
  let running: Promise<void>;
  function run() {
    running = work()
      .catch(report)
      .then((more) => {
        if (!stopped) timer = setTimeout(run, more === true ? 0 : everyMs);
      });
  }
  run();
  return async function stop() {
    stopped = true;
    clearTimeout(timer);
    await running;
  };
}
