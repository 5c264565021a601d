import { commentRefusals, type Comment } from '@citylife/contract/comments';
import { itemRoom } from '@citylife/contract/news';
import { HOUR } from '@citylife/contract/time';
import {
  found,
  newId,
  nextSeq,
  refused,
  type Limit,
  type Tx,
  type Viewer,
  type Visibility,
} from '../../../platform';
import { hasBlocked } from '../../accounts';
import { withdrawNotifications } from '../../notifications';
import type { NewsContext } from '../context';
import { findCard, findPublishedCard, reviseCard } from '../items.repository';
import { deleteComment, findComment, insertComment, setCommentHidden } from './repository';

const COMMENTS: Limit = { name: 'comments', most: 60, per: HOUR };

/** Moves the item's count and tells its readers, as a comment appears or disappears. */
async function announce(
  { broadcasts, realtime }: NewsContext,
  tx: Tx,
  comment: Comment,
  appears: boolean,
) {
  const { id, newsId } = comment;
  const before = found(await findCard(tx, newsId));
  await broadcasts.counted(
    tx,
    await reviseCard(tx, before, { commentCount: before.commentCount + (appears ? 1 : -1) }),
  );
  if (before.status !== 'published') return;
  tx.afterCommit(() =>
    appears
      ? realtime.emit([itemRoom(newsId)], 'comment:new', { ...comment, hiddenReason: null })
      : realtime.emit([itemRoom(newsId)], 'comment:removed', { id, newsId }),
  );
}

export async function addComment(
  context: NewsContext,
  tx: Tx,
  viewer: Viewer,
  newsId: string,
  input: { text: string; parentId?: string | null },
) {
  const card = found(await findPublishedCard(tx, newsId));
  if (card.commentsClosedBy) throw refused(commentRefusals.comments_closed);
  const repliedTo = input.parentId ? found(await findComment(tx, input.parentId)) : undefined;
  if (repliedTo) found(repliedTo.newsId === newsId && repliedTo.hiddenReason === null);
  for (const addressee of [card.authorId, repliedTo?.authorId]) {
    if (addressee && (await hasBlocked(tx, addressee, viewer.id)))
      throw refused(commentRefusals.cannot_reply);
  }
  await context.limits.take(tx, COMMENTS, viewer.id);

  const [id, seq] = [newId(), await nextSeq(tx, 'comments')];
  await insertComment(tx, {
    seq,
    id,
    newsId,
    threadSeq: repliedTo?.threadSeq ?? seq,
    parentId: repliedTo ? (repliedTo.parentId ?? repliedTo.id) : null,
    authorId: viewer.id,
    hiddenReason: null,
    createdAt: context.now(),
    text: input.text,
  });
  await announce(context, tx, found(await findComment(tx, id)), true);
  await context.alerts.commented(tx, card, { id, authorId: viewer.id }, repliedTo?.authorId);
  return id;
}

export async function setCommentVisibility(
  context: NewsContext,
  tx: Tx,
  id: string,
  visibility: Visibility,
) {
  const comment = found(await findComment(tx, id));
  if (visibility.to === 'removed') await deleteComment(tx, id);
  else await setCommentHidden(tx, id, visibility.to === 'hidden' ? visibility.reason : null);
  const [wasShown, isShown] = [comment.hiddenReason === null, visibility.to === 'published'];
  if (!isShown) await withdrawNotifications(tx, id);
  if (wasShown !== isShown) await announce(context, tx, comment, isShown);
}
