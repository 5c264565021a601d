import { parsePhone } from '@citylife/contract/phone';

export interface Span {
  text: string;
  url?: string;
}

// A web address, less the punctuation that ends its sentence; or a number that starts with 0 or +90.
const LINK =
  /(?:https?:\/\/|\bwww\.)[^\s<>"]*[^\s<>".,;:!?)'’”]|(?:\+90|\b0)(?:[ ()-]{0,2}\d){10}\b/gi;

function urlOf(text: string) {
  if (/^[hw]/i.test(text)) return /^h/i.test(text) ? text : `https://${text}`;
  const phone = parsePhone(text);
  return phone ? `tel:${phone}` : undefined;
}

/** Cuts a user's text into plain parts and those that can be tapped. */
export function linkSpans(text: string): Span[] {
  const spans: Span[] = [];
  let end = 0;
  for (const { 0: match, index } of text.matchAll(LINK)) {
    spans.push({ text: text.slice(end, index) }, { text: match, url: urlOf(match) });
    end = index + match.length;
  }
  return [...spans, { text: text.slice(end) }].filter((span) => span.text);
}
