import { text as readAll } from 'node:stream/consumers';
import { importRefusals, type TableSource } from '@citylife/contract/tableImport';
import DecoderStream from 'autodetect-decoder-stream';
import { refused } from '../../platform';

// What is neither UTF-8 nor UTF-16 is taken to be from Turkish Windows. The library can mistake a
// short or upper-case list for another code page, which `isGarbled` then catches.
const DECODING = { defaultEncoding: 'windows-1254', minConfidence: 0.99 };

/** The text of pasted cells or of a file. */
export async function textOf(source: TableSource | { bytes: Buffer }, mostBytes: number) {
  const bytes =
    'bytes' in source
      ? source.bytes
      : 'text' in source
        ? Buffer.from(source.text)
        : Buffer.from(source.base64, 'base64');
  if (bytes.length > mostBytes) {
    throw refused(importRefusals.table_too_large, 'source', { limit: mostBytes / 1000 });
  }
  if ('text' in source) return source.text;
  return readAll(new DecoderStream(DECODING).end(bytes)).catch(() => {
    throw refused(importRefusals.table_unreadable, 'source');
  });
}

const FOREIGN_CHARACTER =
  /[^\s -~çğıöşüâîûêéÇĞİÖŞÜÂÎÛÊÉ°´«»–—‘’“”…•№₺\p{Extended_Pictographic}\p{Variation_Selector}]/u;
// What a program leaves of "Işık" when it saves with no Turkish letters.
const LOST_LETTERS = /\?\p{L}/u;

/** True of "Hacýlar", "HacÄ±lar" and "Hac?lar": text that went through the wrong code page. */
export const isGarbled = (text: string) => FOREIGN_CHARACTER.test(text) || LOST_LETTERS.test(text);
