import { isDeepStrictEqual } from 'node:util';
import {
  keepsHistory,
  NEWS_LIMITS,
  newsRefusals,
  type NewsCard,
  type NewsEdit,
} from '@citylife/contract/news';
import { totalVotes } from '@citylife/contract/polls';
import { HOUR, toIso } from '@citylife/contract/time';
import {
  allowIf,
  found,
  isEditor,
  newId,
  refused,
  type Limit,
  type Tx,
  type Viewer,
} from '../../platform';
import { logEditorAction } from '../editorLog';
import { attachPhotos } from '../media';
import { rewordNotifications } from '../notifications';
import {
  assertExtrasFit,
  breakingUntilFrom,
  described,
  excerptOf,
  toNotice,
  toPollOptions,
  toSource,
} from './content';
import type { NewsContext } from './context';
import { deleteVersion, insertVersion, listVersions } from './history.repository';
import { findCard, findPublishedCard, findText, reviseCard, updateText } from './items.repository';

const EDITS: Limit = { name: 'edits', most: 60, per: HOUR };

const differ = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b);

function editedPoll(card: NewsCard, { title = card.title, poll: input }: NewsEdit) {
  const { poll } = card;
  if (!poll && input) throw refused(newsRefusals.wrong_kind, 'poll');
  if (!poll) return undefined;
  const reworded =
    input &&
    !isDeepStrictEqual(
      input.options,
      poll.options.map(({ text }) => text),
    );
  if (totalVotes(poll) > 0 && (reworded || title !== card.title)) {
    throw refused(newsRefusals.poll_frozen, reworded ? 'poll.options' : 'title');
  }
  if (!reworded) return undefined;
  // New ids, so that a vote for an option as it read before is refused.
  const options = toPollOptions(input.options).map((option) => ({
    ...option,
    id: `${option.id}-${card.revision}`,
  }));
  return { ...poll, options };
}

/** The card's fields as `input` would leave them. */
async function editedContent(tx: Tx, card: NewsCard, input: NewsEdit, viewer: Viewer, now: number) {
  assertExtrasFit(card.kind, input);
  if (input.notice && !card.notice) throw refused(newsRefusals.wrong_kind, 'notice');
  const { title = card.title, photoKeys = card.photoKeys } = input;
  const photos = await attachPhotos(tx, { recordId: card.id, userId: viewer.id, keys: photoKeys });
  const descriptions = Object.fromEntries(
    card.photos.map(({ key, description }) => [key, description]),
  );
  const poll = editedPoll(card, input);
  return {
    title,
    photoKeys,
    photos: described(photos, { ...descriptions, ...input.photoDescriptions }),
    ...(poll && { poll }),
    ...(input.source !== undefined && { source: toSource(input.source) }),
    ...(input.notice && toNotice(input.notice, card, viewer, now)),
  } satisfies Partial<NewsCard>;
}

function commentsClosedBy(card: NewsCard, viewer: Viewer, closed?: boolean) {
  if (closed === undefined || closed === Boolean(card.commentsClosedBy))
    return card.commentsClosedBy;
  // What an editor closed, only an editor opens.
  allowIf(card.commentsClosedBy !== 'editor' || isEditor(viewer));
  if (!closed) return undefined;
  return card.authorId === viewer.id ? 'author' : 'editor';
}

async function keepVersion(
  tx: Tx,
  { seq, revision, title }: NewsCard,
  body: string,
  replacedAt: number,
) {
  if ((await listVersions(tx, seq)).length >= NEWS_LIMITS.edits) {
    throw refused(newsRefusals.too_many_changes, null, { limit: NEWS_LIMITS.edits });
  }
  await insertVersion(tx, { id: newId(), seq, revision, title, body, replacedAt });
}

export async function edit(
  context: NewsContext,
  tx: Tx,
  viewer: Viewer,
  id: string,
  { commentsClosed, ...input }: NewsEdit,
) {
  const { limits, alerts, broadcasts } = context;
  const now = context.now();
  const before = found(await findPublishedCard(tx, id));
  const isAuthor = before.authorId === viewer.id;
  const mayRewrite = before.kind === 'press' ? isEditor(viewer) : isAuthor;
  allowIf(Object.keys(input).length > 0 ? mayRewrite : isAuthor || isEditor(viewer));
  await limits.take(tx, EDITS, viewer.id);

  const { body: oldBody } = found(await findText(tx, before.seq));
  const { body = oldBody, breaking = Boolean(before.breakingUntil) } = input;
  const content = await editedContent(tx, before, input, viewer, now);
  const reworded = content.title !== before.title || body !== oldBody;
  const card = await reviseCard(tx, before, {
    ...content,
    ...((reworded || differ({ ...before, ...content }, before)) && { editedAt: toIso(now) }),
    excerpt: excerptOf(body),
    breakingUntil: breaking ? (before.breakingUntil ?? breakingUntilFrom(now)) : undefined,
    commentsClosedBy: commentsClosedBy(before, viewer, commentsClosed),
  });
  if (reworded) {
    if (keepsHistory(before)) await keepVersion(tx, before, oldBody, now);
    await updateText(tx, card, body);
    await rewordNotifications(tx, id, card.title);
  }
  await broadcasts.edited(tx, card, before);
  if (card.breakingUntil !== before.breakingUntil) await alerts.breaking(tx, card);
  if (card.pinnedUntil && differ(card.notice, before.notice)) await alerts.notice(tx, card);
  if (!isAuthor)
    await logEditorAction(tx, {
      editorId: viewer.id,
      action: 'news.edit',
      targetId: id,
      createdAt: now,
    });
}

export async function eraseVersion(
  { now }: NewsContext,
  tx: Tx,
  editor: Viewer,
  id: string,
  versionId: string,
) {
  const card = found(await findCard(tx, id));
  found(await deleteVersion(tx, card.seq, versionId));
  await logEditorAction(tx, {
    editorId: editor.id,
    action: 'news.eraseVersion',
    targetId: id,
    createdAt: now(),
  });
}
