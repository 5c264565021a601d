import type { Office, Role } from '@citylife/contract/accounts';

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

export const bearerToken = (header?: string) => header?.replace(/^bearer\s+/i, '');
