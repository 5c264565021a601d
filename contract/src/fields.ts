import { z } from 'zod';
import { commonRefusals, failsWith } from './refusals';
import { parseMobile, parsePhone } from './phone';

export const PAGE_SIZE = { usual: 20, most: 50 };
export const MAX_LINKS = 10;
/** 10 billion lira: room for any farm or building, and exact in a double when summed. */
export const MAX_KURUS = 1e12;

export const id = z
  .string()
  .min(1)
  .max(64)
  .regex(/^[\w-]*$/);
/** An unknown id is a 404, however it is spelled. */
export const idParams = z.object({ id: z.string().regex(/^[^\0]+$/) });
export const instant = z.iso.datetime({ offset: true });
export const calendarDate = z.iso.date();
export const kurus = z.int().min(0).max(MAX_KURUS);
export const done = z.object({ ok: z.literal(true) });

// Control characters, direction overrides and half characters: unseen, and unsafe in XML and PostgreSQL.
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000b-\u001f\u007f\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufffe\uffff]/gu;

const printable = (text: string) => text.replace(UNPRINTABLE, '').normalize('NFC').trim();

/** One line of a user's text. */
export const line = (min: number, max: number) =>
  z
    .string()
    .overwrite((text) => printable(text.replace(/\s+/g, ' ')))
    .min(min)
    .max(max);

/** A user's text that may run over several lines. */
export const prose = (min: number, max: number) =>
  z
    .string()
    .overwrite((text) => printable(text.replace(/\r\n?/g, '\n')))
    .min(min)
    .max(max)
    .refine(
      (text) => (text.match(/https?:\/\/(www\.)?|www\./gi)?.length ?? 0) <= MAX_LINKS,
      failsWith(commonRefusals.too_many_links, { values: { limit: MAX_LINKS } }),
    );

const httpUrl = z.url({ protocol: /^https?$/, hostname: z.regexes.domain });

/** A web address, with or without its `https://`. */
export const webLink = line(1, 500)
  .overwrite((text) => (/^[a-z]+:/i.test(text) ? text : `https://${text}`))
  .refine((text) => httpUrl.safeParse(text).success, failsWith(commonRefusals.bad_link));

/** A Turkish mobile number however it is typed, as E.164. */
export const mobileNumber = z
  .string()
  .overwrite((text) => parseMobile(text) ?? '')
  .refine(Boolean, failsWith(commonRefusals.bad_mobile));

/** Any Turkish number, landlines too, as E.164. */
export const phoneNumber = z
  .string()
  .overwrite((text) => parsePhone(text) ?? '')
  .refine(Boolean, failsWith(commonRefusals.bad_phone));

export const searchText = line(0, 100);
export const queryInt = z.coerce.number<number>().int().min(0);

export const isDistinct = (values: readonly string[]) => new Set(values).size === values.length;

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: queryInt.min(1).max(PAGE_SIZE.most).default(PAGE_SIZE.usual),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
