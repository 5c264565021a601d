export interface UserRow {
  id: string;
  phone: string;
  displayName: string;
  neighbourhoodId: string | null;
  /** JSON list. */
  roles: string;
  officialTitle: string | null;
  /** JSON list. */
  officialNeighbourhoodIds: string | null;
  termsAcceptedAt: number | null;
  suspendedUntil: number | null;
  createdAt: number;
}

declare module '../../platform/database/types' {
  interface Tables {
    users: UserRow;
    sessions: { tokenHash: string; userId: string; createdAt: number };
    signInCodes: { phone: string; codeHash: string; expiresAt: number };
    blocks: { userId: string; blockedId: string };
  }
}
