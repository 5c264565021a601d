import { MINUTE } from '@citylife/contract/time';
import { readSetting, writeSetting, type Database } from './database';
import type { Job } from './module';

export const HOLD_SETTING = 'filesHeldUntil';
// It runs out by itself, so a backup that is killed holds nothing for long.
const HOLD = 2 * MINUTE;

/** Runs `copy` while no server deletes a file. A removed photo still stops being served at once. */
export async function holdingFiles<Result>(db: Database, copy: () => Promise<Result>) {
  // A full disk refuses the hold, and must not stop a backup. If a file then goes, it is named.
  const renew = () =>
    db
      .write((tx) => writeSetting(tx, HOLD_SETTING, String(Date.now() + HOLD)))
      .catch(() => undefined);
  await renew();
  const timer = setInterval(renew, HOLD / 4);
  return copy().finally(() => clearInterval(timer));
}

/** For timed work that deletes files. */
export const unlessBackingUp =
  (job: Job): Job =>
  async (tx) => {
    if (Number((await readSetting(tx, HOLD_SETTING)) ?? 0) <= Date.now()) await job(tx);
  };
