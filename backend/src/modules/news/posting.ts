import { newsRefusals, type NewsCard, type NewsInput } from '@citylife/contract/news';
import { DAY, HOUR, toIso } from '@citylife/contract/time';
import {
  found,
  isEditor,
  newId,
  nextSeq,
  refused,
  type Limit,
  type Tx,
  type Viewer,
} from '../../platform';
import { findPublicUser } from '../accounts';
import { attachPhotos } from '../media';
import { assertNeighbourhoods } from '../town';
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
import { insertItem, NEWS_COUNTER } from './items.repository';

const POSTS: Limit = { name: 'posts', most: 20, per: HOUR };
const EDITORS_POSTS: Limit = { name: 'editors-posts', most: 200, per: HOUR };

export async function publish(
  { now, limits, alerts, broadcasts }: NewsContext,
  tx: Tx,
  author: Viewer,
  input: NewsInput,
) {
  const { kind, title, body = '', neighbourhoodId, photoKeys = [], poll, problemCategory } = input;
  if (kind === 'press' && !isEditor(author)) throw refused(newsRefusals.press_needs_editor, 'kind');
  if (kind !== 'press' && !neighbourhoodId)
    throw refused(newsRefusals.town_needs_press, 'neighbourhoodId');
  assertExtrasFit(kind, input);
  await assertNeighbourhoods(tx, neighbourhoodId ? [neighbourhoodId] : []);
  await limits.take(tx, isEditor(author) ? EDITORS_POSTS : POSTS, author.id);

  const [id, seq, postedAt] = [newId(), await nextSeq(tx, NEWS_COUNTER), now()];
  const createdAt = toIso(postedAt);
  const photos = await attachPhotos(tx, { recordId: id, userId: author.id, keys: photoKeys });
  const card: NewsCard = {
    id,
    seq,
    revision: seq,
    kind,
    status: 'published',
    authorId: author.id,
    author: found(await findPublicUser(tx, author.id)),
    title,
    excerpt: excerptOf(body),
    photoKeys,
    photos: described(photos, input.photoDescriptions ?? {}),
    neighbourhoodId,
    poll: poll
      ? {
          options: toPollOptions(poll.options),
          closesAt: toIso(postedAt + poll.closesInDays * DAY),
          closed: false,
          revision: seq,
        }
      : null,
    commentCount: 0,
    createdAt,
    source: toSource(input.source),
    ...(input.breaking && { breakingUntil: breakingUntilFrom(postedAt) }),
    ...(input.notice && toNotice(input.notice, { neighbourhoodId, createdAt }, author, postedAt)),
    ...(problemCategory && {
      problem: { category: problemCategory, status: 'open', meTooCount: 0 },
    }),
  };
  await insertItem(tx, card, body);
  await broadcasts.posted(tx, card);
  if (card.breakingUntil) await alerts.breaking(tx, card);
  await alerts.notice(tx, card);
  return id;
}
