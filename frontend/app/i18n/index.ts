import type { RefusalKind } from '@citylife/contract/refusals';
import { createInstance } from 'i18next';

export type Language = 'tr' | 'en';

/** Turkish, then English. A third entry is the English for a `count` other than one. */
type Wording = readonly [turkish: string, english: string, englishPlural?: string];
type Values = Record<string, string | number>;

const i18n = createInstance();
void i18n.init({
  lng: 'tr',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  interpolation: { escapeValue: false },
});

export const language = () => i18n.language as Language;

export const setLanguage = (next: Language) => void i18n.changeLanguage(next);

/** Registers a group of texts and gives their typed `t`. Each text is kept beside its translation. */
export function defineTexts<Key extends string>(ns: string, wordings: Record<Key, Wording>) {
  const [turkish, english]: [Record<string, string>, Record<string, string>] = [{}, {}];
  for (const [key, [tr, en, enPlural]] of Object.entries<Wording>(wordings)) {
    turkish[key] = tr;
    english[key] = en;
    if (enPlural) english[`${key}_other`] = enPlural;
  }
  i18n.addResourceBundle('tr', ns, turkish).addResourceBundle('en', ns, english);
  return (key: Key, values?: Values): string =>
    i18n.t(key, { ns, count: values?.count as number | undefined, replace: values });
}

/** Gives each of a contract's refusals its Turkish. The English is the contract's own. */
export function translateRefusals<Code extends string>(
  kinds: Record<Code, RefusalKind>,
  turkish: Record<Code, string>,
) {
  const wordings = Object.values<RefusalKind>(kinds).map(({ code, message }) => [
    code,
    [turkish[code as Code], message],
  ]);
  defineTexts('refusals', Object.fromEntries(wordings) as Record<string, Wording>);
}

export const translateRefusal = (code: string, fallback: string, values?: Values): string =>
  i18n.exists(code, { ns: 'refusals' })
    ? i18n.t(code, { ns: 'refusals', replace: values })
    : fallback;
