import type { PageQuery } from '@citylife/contract/fields';
import type { Photo } from '@citylife/contract/media';
import type { OwnMerchantPage } from '@citylife/contract/merchantPages';
import { toIso } from '@citylife/contract/time';
import { sortKey } from '@citylife/contract/turkish';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import {
  cursorInt,
  matchingText,
  readCursor,
  searchTextOf,
  toPage,
  type Store,
  type Tx,
  type Viewer,
} from '../../platform';
import {
  notBlockedBy,
  PUBLIC_USER_COLUMNS,
  toPublicUser,
  type PublicUserColumns,
} from '../accounts';
import type { MerchantPageRow } from './tables';

const NAME_KEY_BYTES = 60;
const cursorParts = z.tuple([z.string().regex(/^[\da-f]*$/), cursorInt]);

const withOwners = ({ query }: Store) =>
  query
    .selectFrom('merchantPages')
    .leftJoin('users', 'users.id', 'merchantPages.ownerId')
    .selectAll('merchantPages')
    .select(PUBLIC_USER_COLUMNS);

function toMerchantPage(row: MerchantPageRow & PublicUserColumns): OwnMerchantPage {
  const photos = JSON.parse(row.photos) as Photo[];
  return {
    id: row.id,
    ownerId: row.ownerId,
    owner: toPublicUser(row),
    name: row.name,
    about: row.about,
    phone: row.phone,
    photoKeys: photos.map(({ key }) => key),
    photos,
    verified: row.verification === 'approved',
    verification: row.verification,
    hiddenReason: row.hiddenReason,
    createdAt: toIso(row.createdAt),
  };
}

/** The columns that follow from what an owner writes. */
export const contentColumns = ({
  name,
  about,
  phone,
  photos,
}: Pick<OwnMerchantPage, 'name' | 'about' | 'phone' | 'photos'>) => ({
  name,
  about,
  phone,
  photos: JSON.stringify(photos),
  nameKey: Buffer.from(sortKey(name)).toString('hex', 0, NAME_KEY_BYTES),
  searchText: searchTextOf(name, about),
});

export async function findMerchantPage(store: Store, by: 'id' | 'ownerId', value: string) {
  const row = await withOwners(store).where(`merchantPages.${by}`, '=', value).executeTakeFirst();
  return row && toMerchantPage(row);
}

export async function browseMerchantPages(
  store: Store,
  viewer: Viewer | null,
  { cursor, limit, q }: PageQuery & { q?: string },
) {
  const after = readCursor(cursor, cursorParts);
  let pages = withOwners(store)
    .where('hiddenReason', 'is', null)
    .where(notBlockedBy(viewer, 'merchantPages.ownerId'));
  if (q) {
    const all = store.query.selectFrom('merchantPages').select('merchantPages.seq');
    pages = pages.where('seq', 'in', matchingText(store, all, 'merchantPages', q).query);
  }
  if (after) pages = pages.where(sql<SqlBool>`("nameKey", seq) > (${sql.join(after)})`);
  const rows = await pages
    .orderBy('nameKey')
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, toMerchantPage, (row) => [row.nameKey, row.seq]);
}

export const listPendingPages = ({ query }: Store, limit: number) =>
  query
    .selectFrom('merchantPages')
    .select(['id', 'ownerId', 'name', 'about', 'phone', 'appliedAt'])
    .where('verification', '=', 'pending')
    .orderBy('appliedAt')
    .limit(limit)
    .execute();

export const insertMerchantPage = ({ query }: Tx, page: MerchantPageRow) =>
  query.insertInto('merchantPages').values(page).execute();

export const updateMerchantPage = ({ query }: Tx, id: string, changes: Partial<MerchantPageRow>) =>
  query.updateTable('merchantPages').set(changes).where('id', '=', id).execute();

export const deleteMerchantPage = ({ query }: Tx, id: string) =>
  query.deleteFrom('merchantPages').where('id', '=', id).execute();
