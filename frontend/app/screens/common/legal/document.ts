import { defineTexts } from '../../../i18n';

type Wording = readonly [turkish: string, english: string];

/** What a document takes from the town's settings. */
export type Particulars = Record<'town' | 'operator', string>;

/** A title and its sections. Each section is a heading, then its paragraphs. */
export function defineDocument(name: string, title: Wording, sections: Wording[][]) {
  const wordings = sections.flatMap((section, part) =>
    section.map((wording, line) => [`${part}-${line}`, wording] as const),
  );
  const t = defineTexts<string>(`legal-${name}`, { title, ...Object.fromEntries(wordings) });
  return (particulars: Particulars) => ({
    title: t('title'),
    sections: sections.map((section, part) =>
      section.map((_, line) => t(`${part}-${line}`, particulars)),
    ),
  });
}
