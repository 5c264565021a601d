import { MINUTE } from '@citylife/contract/time';
import { readSetting, writeSetting, type Database } from './database';
import type { Job } from './module';

export const HOLD_SETTING = 'filesHeldUntil';
// It runs out by itself, so a backup that is killed holds nothing for long.
const HOLD = 2 * MINUTE;

/** Runs `copy` while no server deletes a file. A removed photo still stops being served at once. */
export async function holdingFiles<Result>(db: Database, copy: () => Promise<Result>) {
  const renew = () => db.write((tx) => writeSetting(tx, HOLD_SETTING, String(Date.now() + HOLD)));
  await renew();
  // If the hold is lost and a file goes, the backup names that file.
  const timer = setInterval(() => renew().catch(() => undefined), HOLD / 4);
  return copy().finally(() => clearInterval(timer));
}

/** For timed work that deletes files. */
export const unlessBackingUp =
  (job: Job): Job =>
  async (tx) => {
    if (Number((await readSetting(tx, HOLD_SETTING)) ?? 0) <= Date.now()) await job(tx);
  };
