import { ROTA_LIMITS, rotaRefusals } from '@citylife/contract/rota';
import { fold } from '@citylife/contract/turkish';
import { refused } from '../../platform';

export const lettersAndDigits = (text: string) => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

/** The same for "Işık Eczanesi", "IŞIK ECZ." and "isik". */
export const pharmacyKey = (name: string) =>
  lettersAndDigits(name).replace(/(?<=.)(eczanesi|eczane|ecz)$/, '');

export function assertRoomFor(pharmacies: number) {
  if (pharmacies <= ROTA_LIMITS.pharmacies) return;
  throw refused(rotaRefusals.too_many_pharmacies, null, { limit: ROTA_LIMITS.pharmacies });
}
