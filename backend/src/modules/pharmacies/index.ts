import { DAYS_AHEAD, dutiesAt, dutyDay, dutyRoutes as routes } from '@citylife/contract/duty';
import { addDays, toMillis } from '@citylife/contract/time';
import {
  endpoint,
  readSetting,
  writeSetting,
  type Module,
  type Platform,
  type Tx,
} from '../../platform';
import type { Notify } from '../notifications';
import { readTown } from '../town';
import { editingEndpoints } from './editing';
import { formatDate } from './import/cells';
import { EDITORS, listDuties, listPharmacies } from './repository';

export { planRota } from './import/plan';

const CHECKED_ON = 'rotaCheckedOn';

export function createPharmacies(platform: Platform, { notify }: { notify: Notify }): Module {
  const { db, now } = platform;

  async function dutiesAround(at: number, daysAhead: number) {
    const { dutyOpensAt: handover } = await readTown(db);
    const today = dutyDay(at, handover);
    const items = await listDuties(db, addDays(today, -1), addDays(today, daysAhead));
    return { items, handover, today };
  }

  /** Once a duty day. A town that has not begun to keep a rota is left in peace. */
  async function warnOfEmptyTomorrow(tx: Tx) {
    const today = dutyDay(now(), (await readTown(tx)).dutyOpensAt);
    if ((await readSetting(tx, CHECKED_ON)) === today) return;
    await writeSetting(tx, CHECKED_ON, today);
    const tomorrow = addDays(today, 1);
    if ((await listDuties(tx, tomorrow)).length > 0) return;
    if ((await listPharmacies(tx)).length === 0) return;
    await notify(tx, EDITORS, {
      topic: 'account',
      heading: { tr: 'Yarının nöbetçi eczanesi girilmedi', en: 'Tomorrow has no duty pharmacy' },
      body: formatDate(tomorrow),
      link: '/desk/rota',
      recordId: `rota-${tomorrow}`,
    });
  }

  return {
    endpoints: [
      endpoint(routes.duty, async ({ query }) => {
        const at = toMillis(query.at ?? now());
        const { items, handover } = await dutiesAround(at, 1);
        return dutiesAt(items, at, handover);
      }),
      endpoint(routes.week, () => dutiesAround(now(), DAYS_AHEAD)),
      ...editingEndpoints(platform),
    ],
    jobs: [warnOfEmptyTomorrow],
  };
}
