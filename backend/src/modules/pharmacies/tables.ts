import type { Duty } from '@citylife/contract/duty';
import type { Pharmacy } from '@citylife/contract/rota';

export type DutyRow = Pick<Duty, 'id' | 'date' | 'pharmacyId' | 'opensAt' | 'closesAt' | 'note'>;

declare module '../../platform/database/types' {
  interface Tables {
    pharmacies: Pharmacy;
    duties: DutyRow;
  }
}
