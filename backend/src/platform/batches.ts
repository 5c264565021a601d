export type Outcome<Result> = { value: Result } | { error: unknown };

interface Waiting<Job, Result> {
  job: Job;
  resolve(value: Result): void;
  reject(error: unknown): void;
}

// Bounds how long one batch holds the write lock, and the size of its statements.
const MAX_BATCH = 200;

/** Gathers the calls that arrive together, or while a batch runs, into one call of `run`. */
export function inBatches<Job, Result>(run: (jobs: Job[]) => Promise<Outcome<Result>[]>) {
  const queue: Waiting<Job, Result>[] = [];
  let running = false;

  async function runNext() {
    const batch = queue.splice(0, MAX_BATCH);
    const outcomes = await run(batch.map(({ job }) => job)).catch((error: unknown) =>
      batch.map(() => ({ error })),
    );
    outcomes.forEach((outcome, index) =>
      'error' in outcome
        ? batch[index]?.reject(outcome.error)
        : batch[index]?.resolve(outcome.value),
    );
    running = false;
    schedule();
  }

  function schedule() {
    if (running || queue.length === 0) return;
    running = true;
    setImmediate(() => void runNext());
  }

  return (job: Job) =>
    new Promise<Result>((resolve, reject) => {
      queue.push({ job, resolve, reject });
      schedule();
    });
}
