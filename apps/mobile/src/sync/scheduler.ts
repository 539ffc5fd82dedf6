/** Lets a save finish drawing first, and gathers a burst of edits into one push. */
const AFTER_CHANGE_MS = 300;
const POLL_MS = 20_000;
const FIRST_RETRY_MS = 1000;
/** Short enough that a bet is synced within 30 s of the server coming back. */
const LONGEST_RETRY_MS = 15_000;

export interface Scheduler {
  /** For a reconnection or a return to the foreground. */
  now(): void;
  /** For a local change. */
  soon(): void;
  stop(): void;
}

/** Runs `sync` at once and then on a slow poll, never twice at a time, and backs off while it fails. */
export function startScheduler(sync: () => Promise<void>): Scheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let running = false;
  let stopped = false;
  let askedMeanwhile = false;
  let failures = 0;

  function runWithin(delay: number): void {
    if (running) askedMeanwhile = true;
    if (running || stopped || (delay > 0 && Date.now() + delay >= dueAt)) return;
    clearTimeout(timer);
    dueAt = Date.now() + delay;
    timer = setTimeout(run, delay);
  }

  async function run(): Promise<void> {
    [running, askedMeanwhile, dueAt] = [true, false, Infinity];
    failures = await sync().then(
      () => 0,
      () => failures + 1,
    );
    running = false;
    // Jitter keeps every device from returning at the same moment after an outage.
    const backoff = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (1 - Math.random() / 4);
    runWithin(askedMeanwhile ? AFTER_CHANGE_MS : failures ? backoff : POLL_MS);
  }

  runWithin(0);
  return {
    now() {
      failures = 0;
      runWithin(0);
    },
    soon: () => runWithin(AFTER_CHANGE_MS),
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
