import type { Me } from '@citylife/contract/accounts';
import {
  NEWS_KINDS,
  NOTICE_TOPICS,
  PROBLEM_CATEGORIES,
  type NewsDetail,
} from '@citylife/contract/news';
import { z } from 'zod';
import { useDraft } from '../../../hooks/useDraft';

/** What the composer holds, which is also how a draft is stored. The contract checks it on submit. */
const valuesSchema = z.object({
  kind: z.enum(NEWS_KINDS),
  title: z.string(),
  body: z.string(),
  neighbourhoodId: z.string().nullable(),
  photoKeys: z.array(z.string()),
  photoDescriptions: z.record(z.string(), z.string().optional()),
  hasPoll: z.boolean(),
  poll: z.object({ options: z.array(z.string()), closesInDays: z.number() }),
  problemCategory: z.enum(PROBLEM_CATEGORIES).nullable(),
  source: z.object({ name: z.string(), url: z.string() }),
  breaking: z.boolean(),
  notice: z.object({
    topic: z.enum(NOTICE_TOPICS),
    neighbourhoodIds: z.array(z.string()),
    startsAt: z.string().nullable(),
    endsAt: z.string().nullable(),
  }),
});
export type ComposerValues = z.infer<typeof valuesSchema>;

/** The key is stored with the draft, so that a retry cannot post twice even after a restart. */
const draftSchema = z.object({ values: valuesSchema, idempotencyKey: z.string() });

export const useNewsDraft = () => useDraft('news', draftSchema);

export const blankValues = (neighbourhoodId: string | null): ComposerValues => ({
  kind: 'citizen',
  title: '',
  body: '',
  neighbourhoodId,
  photoKeys: [],
  photoDescriptions: {},
  hasPoll: false,
  poll: { options: ['', ''], closesInDays: 3 },
  problemCategory: null,
  source: { name: '', url: '' },
  breaking: false,
  notice: { topic: 'other', neighbourhoodIds: [], startsAt: null, endsAt: null },
});

export const isBlank = ({ title, body, photoKeys, poll }: ComposerValues) =>
  !(title + body + poll.options.join('')).trim() && photoKeys.length === 0;

export function valuesOf(item: NewsDetail): ComposerValues {
  const blank = blankValues(item.neighbourhoodId);
  const { kind, title, body, photoKeys, poll, notice, source } = item;
  return {
    ...blank,
    kind,
    title,
    body,
    photoKeys,
    photoDescriptions: Object.fromEntries(
      item.photos.map(({ key, description }) => [key, description]),
    ),
    hasPoll: poll !== null,
    poll: { ...blank.poll, ...(poll && { options: poll.options.map(({ text }) => text) }) },
    source: { name: source?.name ?? '', url: source?.url ?? '' },
    breaking: item.breakingUntil !== undefined,
    notice: notice
      ? {
          ...notice,
          neighbourhoodIds: notice.neighbourhoodIds.filter((id) => id !== item.neighbourhoodId),
        }
      : blank.notice,
  };
}

export const speaksOfficially = (
  { kind, neighbourhoodId }: Pick<ComposerValues, 'kind' | 'neighbourhoodId'>,
  me: Me | null,
) =>
  kind === 'announcement' &&
  (me?.office?.neighbourhoodIds.includes(neighbourhoodId ?? '') ?? false);

/** The request for these values, with only the extras that apply. An edit's schema drops the rest. */
export function toRequest(values: ComposerValues, isOfficial: boolean) {
  const { kind, title, body, neighbourhoodId, photoKeys, source } = values;
  const described = photoKeys.filter((key) => values.photoDescriptions[key] !== undefined);
  return {
    kind,
    title,
    body,
    neighbourhoodId,
    photoKeys,
    photoDescriptions: Object.fromEntries(
      described.map((key) => [key, values.photoDescriptions[key]]),
    ),
    ...(values.hasPoll && { poll: values.poll }),
    ...(kind === 'citizen' && { problemCategory: values.problemCategory }),
    ...(kind === 'press' && {
      breaking: values.breaking,
      source: (source.name + source.url).trim()
        ? { name: source.name, url: source.url.trim() || null }
        : null,
    }),
    ...(isOfficial && { notice: values.notice }),
  };
}
