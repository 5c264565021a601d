import type { JobStatus, Trade, Verification } from '@citylife/contract/trades';
import type { Flag } from '../../platform';

export interface TradespersonRow {
  seq: number;
  id: string;
  userId: string;
  name: string;
  phone: string;
  bio: string;
  servesWholeTown: Flag;
  verification: Verification;
  /** When it last joined the editors' queue. */
  appliedAt: number;
  isListed: Flag;
  hiddenReason: string | null;
  completedJobs: number;
  createdAt: number;
}

export interface JobRow {
  seq: number;
  id: string;
  tradespersonId: string;
  /** Null once their account is deleted. */
  customerId: string | null;
  status: JobStatus;
  createdAt: number;
}

declare module '../../platform/database/types' {
  interface Tables {
    tradespeople: TradespersonRow;
    tradespersonTrades: { tradespersonId: string; trade: Trade };
    tradespersonAreas: { tradespersonId: string; neighbourhoodId: string };
    tradeJobs: JobRow;
  }
}
