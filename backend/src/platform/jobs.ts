import { SECOND } from '@citylife/contract/time';
import type { Job, Platform } from './module';

const EVERY = 5 * SECOND;

export function createJobRunner({ db, log }: Pick<Platform, 'db' | 'log'>, jobs: Job[]) {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<unknown> | undefined;

  const runDue = () => Promise.all(jobs.map((job) => db.write(job)));

  function tick() {
    running ??= runDue()
      .catch((error: Error) =>
        // The stack only: a driver's details can hold personal data.
        log.error({ stack: error.stack }, 'Timed work failed; it will be tried again'),
      )
      .finally(() => (running = undefined));
  }

  return {
    runDue,
    start() {
      tick();
      timer = setInterval(tick, EVERY);
    },
    async stop() {
      clearInterval(timer);
      await running;
    },
  };
}
