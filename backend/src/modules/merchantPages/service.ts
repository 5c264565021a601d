import { merchantPageRefusals, type MerchantPageInput } from '@citylife/contract/merchantPages';
import { DAY, HOUR } from '@citylife/contract/time';
import {
  allowIf,
  found,
  isEditor,
  newId,
  nextSeq,
  refused,
  type Limit,
  type Platform,
  type Store,
  type Tx,
  type Viewer,
  type Visibility,
} from '../../platform';
import { hasBlocked } from '../accounts';
import { attachPhotos, releasePhotos, setPhotosPublic } from '../media';
import {
  contentColumns,
  deleteMerchantPage,
  findMerchantPage,
  insertMerchantPage,
  updateMerchantPage,
} from './repository';

const NEW_PAGES: Limit = { name: 'merchant-pages', most: 3, per: DAY };
const EDITS: Limit = { name: 'merchant-page-edits', most: 30, per: HOUR };

/** The page, if this viewer may open it. */
export async function openPage(store: Store, viewer: Viewer | null, id: string) {
  const page = found(await findMerchantPage(store, 'id', id));
  if (page.ownerId === viewer?.id || isEditor(viewer)) return page;
  found(page.hiddenReason === null);
  found(!viewer?.hasBlocks || !(await hasBlocked(store, viewer.id, page.ownerId)));
  return page;
}

export async function openOwnPage(store: Store, viewer: Viewer, id: string) {
  const page = await openPage(store, viewer, id);
  allowIf(page.ownerId === viewer.id);
  return page;
}

export async function setPageVisibility(tx: Tx, id: string, visibility: Visibility) {
  if (visibility.to === 'removed') {
    await deleteMerchantPage(tx, id);
    return releasePhotos(tx, id);
  }
  const hiddenReason = visibility.to === 'hidden' ? visibility.reason : null;
  await updateMerchantPage(tx, id, { hiddenReason });
  return setPhotosPublic(tx, id, hiddenReason === null);
}

export async function addPage(
  { now, limits }: Platform,
  tx: Tx,
  viewer: Viewer,
  { photoKeys = [], about = '', ...input }: MerchantPageInput,
) {
  if (await findMerchantPage(tx, 'ownerId', viewer.id)) {
    throw refused(merchantPageRefusals.merchant_page_exists);
  }
  await limits.take(tx, NEW_PAGES, viewer.id);
  const id = newId();
  const photos = await attachPhotos(tx, { recordId: id, userId: viewer.id, keys: photoKeys });
  await insertMerchantPage(tx, {
    seq: await nextSeq(tx, 'merchantPages'),
    id,
    ownerId: viewer.id,
    verification: 'pending',
    appliedAt: now(),
    hiddenReason: null,
    createdAt: now(),
    ...contentColumns({ ...input, about, photos }),
  });
  return id;
}

export async function editPage(
  { now, limits }: Platform,
  tx: Tx,
  viewer: Viewer,
  id: string,
  { photoKeys, ...changes }: Partial<MerchantPageInput>,
) {
  const before = await openOwnPage(tx, viewer, id);
  if (before.hiddenReason !== null) throw refused(merchantPageRefusals.merchant_page_hidden);
  await limits.take(tx, EDITS, viewer.id);
  const page = { ...before, ...changes };
  if (photoKeys) {
    page.photos = await attachPhotos(tx, { recordId: id, userId: viewer.id, keys: photoKeys });
  }
  // The badge vouches for a name and a number, so it cannot be carried over to others.
  const isAnotherShop = page.name !== before.name || page.phone !== before.phone;
  const appliesAgain = before.verified ? isAnotherShop : before.verification === 'rejected';
  await updateMerchantPage(tx, id, {
    ...contentColumns(page),
    ...(appliesAgain && { verification: 'pending', appliedAt: now() }),
  });
  return openPage(tx, viewer, id);
}
