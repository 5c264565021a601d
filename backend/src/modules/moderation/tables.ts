import type { Flag } from '../../platform';

export interface Target {
  targetType: string;
  targetId: string;
}

export interface ReportRow extends Target {
  id: string;
  /** Null once the reporter has deleted their account. */
  reporterId: string | null;
  reason: string;
  note: string;
  createdAt: number;
  resolvedAt: number | null;
}

/** A target's place in the editors' queue, for as long as it has open reports. */
export interface CaseRow extends Target {
  seq: number;
  isHidden: Flag;
  openedAt: number;
}

declare module '../../platform/database/types' {
  interface Tables {
    reports: ReportRow;
    reportCases: CaseRow;
  }
}
