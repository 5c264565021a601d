import type { OfficeApplication } from '@citylife/contract/officials';

export interface OfficeApplicationRow {
  id: string;
  userId: string;
  title: string;
  /** JSON list. */
  neighbourhoodIds: string;
  note: string;
  status: OfficeApplication['status'];
  createdAt: number;
}

declare module '../../platform/database/types' {
  interface Tables {
    officeApplications: OfficeApplicationRow;
  }
}
