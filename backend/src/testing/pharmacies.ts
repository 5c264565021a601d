import { rotaRoutes, type DutyInput } from '@citylife/contract/rota';
import type { Client } from './client';

/** Adds a pharmacy, `north` degrees from the example town's centre, and gives it a duty. */
export async function putOnDuty(
  editor: Client,
  name: string,
  { north = 0, ...duty }: Omit<DutyInput, 'pharmacyId'> & { north?: number },
) {
  const { id: pharmacyId } = await editor.call(rotaRoutes.addPharmacy, {
    body: {
      name,
      neighbourhoodId: 'fatih',
      address: 'Hükümet Cad. No:67/A',
      phone: '0312 000 00 01',
      lat: 39.2 + north,
      lng: 33.6,
    },
  });
  return editor.call(rotaRoutes.addDuty, { body: { ...duty, pharmacyId } });
}
