/** Runs `work` now, and again `everyMs` after each run ends. The function returned stops it, once the run in hand is done. */
export function repeat(everyMs: number, work: () => Promise<void>, report: (error: unknown) => void) {
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;
  let running: Promise<void>;
  function run() {
    running = work()
      .catch(report)
      .then(() => {
        if (!stopped) timer = setTimeout(run, everyMs);
      });
  }
  run();
  return async function stop() {
    stopped = true;
    clearTimeout(timer);
    await running;
  };
}
