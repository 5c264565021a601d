import { mediaRefusals, type Photo } from '@citylife/contract/media';
import { prepared, refused, type Store, type Tables, type Tx } from '../../platform';

/** An `expiresAt` that has always passed. */
const AT_ONCE = 0;

export const findMedia = prepared<{ key: string; now: number }>()(({ query }, slot) =>
  query
    .selectFrom('media')
    .select((eb) => [
      'key',
      'ownerId',
      'width',
      'height',
      'blurhash',
      eb
        .selectFrom('mediaUses')
        .select((use) => use.fn.max('isPublic').as('isPublic'))
        .whereRef('mediaUses.key', '=', 'media.key')
        .as('isPublic'),
    ])
    .where('key', '=', slot('key'))
    .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', slot('now'))),
);

export const insertMedia = ({ query }: Tx, media: Tables['media']) =>
  query.insertInto('media').values(media).execute();

/** Lets go of a record's photos. Those that nothing else uses are gone at once. */
export async function releasePhotos({ query }: Tx, recordId: string, keep: string[] = []) {
  const uses = await query
    .deleteFrom('mediaUses')
    .where('recordId', '=', recordId)
    .returning('key')
    .execute();
  const dropped = uses.map(({ key }) => key).filter((key) => !keep.includes(key));
  if (dropped.length === 0) return;
  await query
    .updateTable('media')
    .set({ expiresAt: AT_ONCE })
    .where('key', 'in', dropped)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb.selectFrom('mediaUses').select('key').whereRef('mediaUses.key', '=', 'media.key'),
        ),
      ),
    )
    .execute();
}

interface Attachment {
  recordId: string;
  /** Who is attaching. New keys must be their own uploads. */
  userId: string;
  keys: string[];
  isPublic?: boolean;
  /** The field that a refusal names. */
  field?: string;
}

/** Makes `keys` a record's photos, in place of those that it had, and gives them in order. */
export async function attachPhotos(tx: Tx, attachment: Attachment): Promise<Photo[]> {
  const { recordId, userId, keys, isPublic = true, field = 'photoKeys' } = attachment;
  if (keys.length === 0) {
    await releasePhotos(tx, recordId);
    return [];
  }
  const { query } = tx;
  const attached = query.selectFrom('mediaUses').select('key').where('recordId', '=', recordId);
  const photos = await query
    .updateTable('media')
    .set({ expiresAt: null })
    .where('key', 'in', keys)
    .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', AT_ONCE))
    .where((eb) => eb('ownerId', '=', userId).or('key', 'in', attached))
    .returning(['key', 'width', 'height', 'blurhash'])
    .execute();
  if (photos.length < keys.length) throw refused(mediaRefusals.photo_not_yours, field);
  await releasePhotos(tx, recordId, keys);
  await query
    .insertInto('mediaUses')
    .values(keys.map((key) => ({ recordId, key, isPublic: isPublic ? 1 : 0 })))
    .execute();
  return photos.sort((a, b) => keys.indexOf(a.key) - keys.indexOf(b.key));
}

/** A photo is served to everyone only while a public record shows it. */
export async function setPhotosPublic({ query }: Tx, recordId: string, isPublic: boolean) {
  await query
    .updateTable('mediaUses')
    .set({ isPublic: isPublic ? 1 : 0 })
    .where('recordId', '=', recordId)
    .execute();
}

export const listExpiredMedia = ({ query }: Store, now: number, limit: number) =>
  query.selectFrom('media').select('key').where('expiresAt', '<=', now).limit(limit).execute();

export const deleteMedia = ({ query }: Tx, key: string) =>
  query.deleteFrom('media').where('key', '=', key).execute();

export const listMediaOf = ({ query }: Store, ownerId: string) =>
  query
    .selectFrom('media')
    .select(['key', 'width', 'height', 'createdAt'])
    .where('ownerId', '=', ownerId)
    .execute();

export async function expireMediaOf({ query }: Tx, ownerId: string) {
  await query
    .updateTable('media')
    .set({ ownerId: null, expiresAt: AT_ONCE })
    .where('ownerId', '=', ownerId)
    .execute();
}
