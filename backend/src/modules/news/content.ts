import type { Photo } from '@citylife/contract/media';
import {
  NEWS_LIMITS,
  newsRefusals,
  type NewsCard,
  type NewsInput,
  type NewsKind,
} from '@citylife/contract/news';
import { DAY, HOUR, toIso, toMillis } from '@citylife/contract/time';
import { refused, type Viewer } from '../../platform';

const EXCERPT_LENGTH = 180;
const BREAKING_FOR = 3 * HOUR;
const PINNED_WITHOUT_END_FOR = DAY;

export function excerptOf(body: string) {
  const letters = Array.from(body.replace(/\s+/g, ' ').slice(0, EXCERPT_LENGTH * 2 + 2));
  if (letters.length <= EXCERPT_LENGTH) return letters.join('');
  return `${letters
    .slice(0, EXCERPT_LENGTH)
    .join('')
    .replace(/ \S{0,30}$/, '')}…`;
}

const KIND_OF_EXTRA = {
  source: 'press',
  breaking: 'press',
  notice: 'announcement',
  problemCategory: 'citizen',
} as const;

export function assertExtrasFit(
  kind: NewsKind,
  input: Partial<Record<keyof typeof KIND_OF_EXTRA, unknown>>,
) {
  for (const [field, needed] of Object.entries(KIND_OF_EXTRA)) {
    if (input[field as keyof typeof input] && kind !== needed)
      throw refused(newsRefusals.wrong_kind, field);
  }
}

export const toSource = (source: NewsInput['source']) =>
  source ? { name: source.name, url: source.url ?? null } : undefined;

export const breakingUntilFrom = (now: number) => toIso(now + BREAKING_FOR);

export const toPollOptions = (texts: string[]) =>
  texts.map((text, index) => ({ id: String(index + 1), text, votes: 0 }));

export const described = (photos: Photo[], descriptions: Record<string, string | undefined>) =>
  photos.map((photo) => ({ ...photo, description: descriptions[photo.key] || undefined }));

/** An official's notice and how long it is pinned. With no end, that is for a day. */
export function toNotice(
  input: NonNullable<NewsInput['notice']>,
  { neighbourhoodId, createdAt }: Pick<NewsCard, 'neighbourhoodId' | 'createdAt'>,
  official: Viewer,
  now: number,
): Pick<NewsCard, 'notice' | 'pinnedUntil'> {
  const neighbourhoodIds = [...new Set([neighbourhoodId ?? '', ...input.neighbourhoodIds])];
  if (!neighbourhoodIds.every((id) => official.office?.neighbourhoodIds.includes(id))) {
    throw refused(newsRefusals.not_your_neighbourhood, 'notice.neighbourhoodIds');
  }
  const start = toMillis(input.startsAt ?? createdAt);
  const end = input.endsAt
    ? toMillis(input.endsAt)
    : Math.max(start, toMillis(createdAt)) + PINNED_WITHOUT_END_FOR;
  if (end <= Math.max(start, toMillis(createdAt)))
    throw refused(newsRefusals.ends_too_early, 'notice.endsAt');
  if (end > now + NEWS_LIMITS.noticeDays * DAY) {
    throw refused(newsRefusals.notice_too_long, 'notice.endsAt', { days: NEWS_LIMITS.noticeDays });
  }
  return {
    notice: {
      topic: input.topic,
      neighbourhoodIds,
      startsAt: input.startsAt ? toIso(start) : null,
      endsAt: input.endsAt ? toIso(end) : null,
    },
    pinnedUntil: end > now ? toIso(end) : undefined,
  };
}
