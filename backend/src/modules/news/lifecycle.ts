import { isEditor, allowIf, found, type Tx, type Viewer, type Visibility } from '../../platform';
import { logEditorAction } from '../editorLog';
import { releasePhotos, setPhotosPublic } from '../media';
import { withdrawNotifications } from '../notifications';
import type { NewsContext } from './context';
import { eraseItem, findCard, listDue, reviseCard, setHiddenReason } from './items.repository';
import { loadVisibleCard } from './reading';

export async function setVisibility(
  { broadcasts }: NewsContext,
  tx: Tx,
  id: string,
  visibility: Visibility,
) {
  const before = found(await findCard(tx, id));
  if (visibility.to !== 'published') await withdrawNotifications(tx, id);
  if (visibility.to === 'removed') {
    await releasePhotos(tx, id);
    return broadcasts.removed(tx, before, await eraseItem(tx, before));
  }
  const card = await reviseCard(tx, before, { status: visibility.to });
  await setHiddenReason(tx, card.seq, visibility.to === 'hidden' ? visibility.reason : null);
  await setPhotosPublic(tx, id, visibility.to === 'published');
  return visibility.to === 'hidden'
    ? broadcasts.removed(tx, card, card.revision)
    : broadcasts.edited(tx, card);
}

export async function remove(context: NewsContext, tx: Tx, viewer: Viewer, id: string) {
  const { authorId } = await loadVisibleCard(tx, id, viewer);
  if (authorId !== viewer.id) {
    allowIf(isEditor(viewer));
    await logEditorAction(tx, {
      editorId: viewer.id,
      action: 'news.remove',
      targetId: id,
      createdAt: context.now(),
    });
  }
  await setVisibility(context, tx, id, { to: 'removed' });
}

/** Unpins announcements that have ended, and lets breaking news become plain news. */
export async function endFeatures({ now, broadcasts }: NewsContext, tx: Tx) {
  for (const card of await listDue(tx, 'featuredUntil', now())) {
    await broadcasts.edited(
      tx,
      await reviseCard(tx, card, { pinnedUntil: undefined, breakingUntil: undefined }),
    );
  }
}
