import { dutySpan } from '@citylife/contract/duty';
import { commonRefusals } from '@citylife/contract/refusals';
import {
  ROTA_LIMITS,
  rotaRefusals,
  rotaRoutes as routes,
  type Pharmacy,
} from '@citylife/contract/rota';
import { IMPORT_LIMITS } from '@citylife/contract/tableImport';
import { endpoint, found, newId, OK, refused, type Platform, type Tx } from '../../platform';
import { logEditorAction } from '../editorLog';
import { carryOut, textOf } from '../tableImport';
import { assertNeighbourhoods, readTown } from '../town';
import { planRota } from './import/plan';
import {
  deleteDuty,
  deletePharmacy,
  findDuty,
  findLastDuty,
  findPharmacy,
  listDuties,
  listPharmacies,
  saveDuties,
  savePharmacies,
} from './repository';
import { assertRoomFor, pharmacyKey } from './rules';
import type { DutyRow } from './tables';

async function savePharmacy(tx: Tx, pharmacy: Pharmacy) {
  await assertNeighbourhoods(tx, [pharmacy.neighbourhoodId]);
  const others = (await listPharmacies(tx)).filter(({ id }) => id !== pharmacy.id);
  const namesake = others.find(({ name }) => pharmacyKey(name) === pharmacyKey(pharmacy.name));
  if (namesake) throw refused(rotaRefusals.pharmacy_exists, 'name', { name: namesake.name });
  assertRoomFor(others.length + 1);
  await savePharmacies(tx, [pharmacy]);
  return pharmacy;
}

async function saveDuty(tx: Tx, duty: DutyRow) {
  if (!(await findPharmacy(tx, duty.pharmacyId))) {
    throw refused(commonRefusals.invalid, 'pharmacyId');
  }
  const others = (await listDuties(tx, duty.date)).filter(({ id }) => id !== duty.id);
  if (others.some(({ pharmacyId }) => pharmacyId === duty.pharmacyId)) {
    throw refused(rotaRefusals.duty_exists, 'pharmacyId');
  }
  if (others.length >= ROTA_LIMITS.dutiesADay) {
    throw refused(rotaRefusals.too_many_duties, 'date', { limit: ROTA_LIMITS.dutiesADay });
  }
  await saveDuties(tx, [duty]);
  return found(await findDuty(tx, duty.id));
}

export function editingEndpoints({ db, now }: Platform) {
  async function log(
    tx: Tx,
    editor: { id: string },
    action: string,
    target: { id: string; name?: string; date?: string },
  ) {
    const note = [target.date, target.name].filter(Boolean).join(' ');
    const entry = { editorId: editor.id, action, targetId: target.id, note };
    await logEditorAction(tx, { ...entry, createdAt: now() });
  }

  return [
    endpoint(routes.pharmacies, async () => ({
      items: await listPharmacies(db),
      nextCursor: null,
    })),

    endpoint(routes.addPharmacy, async ({ viewer, body, writeOnce }) => {
      const id = await writeOnce(async (tx) => {
        const pharmacy = await savePharmacy(tx, { id: newId(), ...body });
        await log(tx, viewer, 'pharmacy.add', pharmacy);
        return pharmacy.id;
      });
      return found(await findPharmacy(db, id));
    }),

    endpoint(routes.updatePharmacy, ({ viewer, params, body }) =>
      db.write(async (tx) => {
        const stored = found(await findPharmacy(tx, params.id));
        const pharmacy = await savePharmacy(tx, { ...stored, ...body });
        await log(tx, viewer, 'pharmacy.edit', pharmacy);
        return pharmacy;
      }),
    ),

    endpoint(routes.removePharmacy, ({ viewer, params }) =>
      db.write(async (tx) => {
        const pharmacy = found(await findPharmacy(tx, params.id));
        const last = await findLastDuty(tx, pharmacy.id);
        if (last && dutySpan(last).until > now()) throw refused(rotaRefusals.pharmacy_on_rota);
        await deletePharmacy(tx, pharmacy.id);
        await log(tx, viewer, 'pharmacy.remove', pharmacy);
        return OK;
      }),
    ),

    endpoint(routes.month, async ({ query: { month } }) => ({
      items: await listDuties(db, `${month}-01`, `${month}-31`),
      nextCursor: null,
    })),

    endpoint(routes.duty, async ({ params }) => found(await findDuty(db, params.id))),

    endpoint(routes.addDuty, async ({ viewer, body, writeOnce }) => {
      const id = await writeOnce(async (tx) => {
        const { dutyOpensAt: opensAt, dutyClosesAt: closesAt } = await readTown(tx);
        const duty = await saveDuty(tx, { id: newId(), opensAt, closesAt, note: '', ...body });
        await log(tx, viewer, 'rota.add', duty);
        return duty.id;
      });
      return found(await findDuty(db, id));
    }),

    endpoint(routes.updateDuty, ({ viewer, params, body }) =>
      db.write(async (tx) => {
        const duty = await saveDuty(tx, { ...found(await findDuty(tx, params.id)), ...body });
        await log(tx, viewer, 'rota.edit', duty);
        return duty;
      }),
    ),

    endpoint(routes.removeDuty, ({ viewer, params }) =>
      db.write(async (tx) => {
        const duty = found(await findDuty(tx, params.id));
        await deleteDuty(tx, duty.id);
        await log(tx, viewer, 'rota.remove', duty);
        return OK;
      }),
    ),

    endpoint(routes.previewRota, async ({ body }) => {
      const text = await textOf(body.source, IMPORT_LIMITS.bytes);
      return (await planRota(db, text, body.closingTimes)).report;
    }),

    endpoint(routes.importRota, async ({ viewer, body }) => {
      const text = await textOf(body.source, IMPORT_LIMITS.bytes);
      return db.write(async (tx) => {
        await log(tx, viewer, 'rota.import', { id: 'rota' });
        return carryOut(tx, await planRota(tx, text, body.closingTimes));
      });
    }),
  ];
}
