import { DELETED_USER_NAME, type PublicUser } from '@citylife/contract/accounts';

/** The only columns of `users` that a public answer may join in. Left-join, for deleted accounts. */
export const PUBLIC_USER_COLUMNS = [
  'users.id as publicId',
  'users.displayName as publicName',
  'users.officialTitle as publicTitle',
] as const;

export interface PublicUserColumns {
  publicId: string | null;
  publicName: string | null;
  publicTitle: string | null;
}

export const toPublicUser = (row: PublicUserColumns): PublicUser => ({
  id: row.publicId,
  displayName: row.publicName ?? DELETED_USER_NAME,
  officialTitle: row.publicTitle,
});

/** The counter that rises when any user's public form changes, for caches that hold one. */
export const PUBLIC_USERS_COUNTER = 'publicUsers';
