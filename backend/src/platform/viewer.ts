import type { Office, Role } from '@citylife/contract/accounts';
import { commonRefusals } from '@citylife/contract/refusals';
import { toIso } from '@citylife/contract/time';
import { refused } from './refuse';

/** The signed-in user behind a request or a socket. */
export interface Viewer {
  id: string;
  tokenHash: string;
  roles: Role[];
  neighbourhoodId: string | null;
  office: Office | null;
  hasProfile: boolean;
  hasBlocks: boolean;
  /** Null unless the suspension is still running. */
  suspendedUntil: number | null;
}

/** Null without credentials. Refuses credentials that are not, or no longer, valid. */
export type Authenticate = (token: string | undefined) => Promise<Viewer | null>;

export const isEditor = (viewer: Viewer | null) =>
  viewer !== null && viewer.suspendedUntil === null && viewer.roles.includes('editor');

export function assertNotSuspended({ suspendedUntil }: Viewer) {
  if (suspendedUntil)
    throw refused(commonRefusals.suspended, null, { until: toIso(suspendedUntil) });
}

export const bearerToken = (header?: string) => header?.replace(/^bearer\s+/i, '');
