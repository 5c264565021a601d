import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Refused } from '../../platform';
import { readTable, textOf } from '.';

const FORM = {
  headings: { name: /^ad$/, phone: /^tel$/ },
  required: ['name' as const],
  example: 'Ad, Tel',
};

async function namesIn(bytes: Buffer) {
  const { rows } = readTable(await textOf({ bytes }, 100_000), FORM);
  return rows.map(({ cells }) => cells.name);
}

const WINDOWS_1254: Record<string, string> = { ğ: 'ð', ı: 'ý', ş: 'þ', Ğ: 'Ð', İ: 'Ý', Ş: 'Þ' };
const asTurkishWindows = (text: string) =>
  Buffer.from(
    text.replace(/[ğışĞİŞ]/g, (letter) => WINDOWS_1254[letter] ?? letter),
    'latin1',
  );

const NAMES = [
  'Çarşı',
  'İstasyon',
  'Bahçelievler',
  'Gümüşsu',
  'Aşağıoba',
  'ÖĞRETMENLER',
  'Şirinevler',
];
const LIST = ['Ad;Adres', ...NAMES.map((name) => `${name};Hastane Caddesi No:1`)].join('\r\n');

describe('a file', () => {
  it.each([
    ['UTF-8', Buffer.from(LIST)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${LIST}`)],
    ['UTF-8 with its accents apart', Buffer.from(LIST.normalize('NFD'))],
    ['UTF-16', Buffer.from(`\ufeff${LIST.replaceAll(';', '\t')}`, 'utf16le')],
  ])('is read in %s', async (_, bytes) => {
    expect(await namesIn(bytes)).toEqual(NAMES);
  });

  it('is read in Windows-1254', async () => {
    const names = ['Çınar Eczanesi', 'Işık Eczanesi', 'Şifa Eczanesi'];
    const text = ['Ad;Bitiş', ...names.map((name) => `${name};08:30`)].join('\r\n');
    expect(await namesIn(asTurkishWindows(text))).toEqual(names);
  });

  it('is refused, with advice, when the decoder mistakes Windows-1254 for another code page', async () => {
    await expect(namesIn(asTurkishWindows('Ad\nGümüşyayla'))).rejects.toThrow('CSV UTF-8');
  });

  it('is read rightly or refused, and never garbled, however short it is', async () => {
    const letter = fc.constantFrom(...'abcdeklmnrçğıöşüÇĞİÖŞÜ');
    const names = fc.array(fc.string({ unit: letter, minLength: 3 }), {
      minLength: 1,
      maxLength: 4,
    });
    const encode = fc.constantFrom(asTurkishWindows, (text: string) => Buffer.from(text));
    const property = fc.asyncProperty(names, encode, async (written, toBytes) => {
      const read = await namesIn(toBytes(['Ad', ...written].join('\n'))).catch((error) => error);
      if (read instanceof Refused) expect(read.refusal.error).toContain('CSV UTF-8');
      else expect(read).toEqual(written);
    });
    await fc.assert(property, { seed: 20270106, numRuns: 300 });
  });

  it.each([
    ['Ad\nHacýlar', 'table_garbled'],
    ['Ad\nHacÄ±lar', 'table_garbled'],
    ['Ad\nHac?lar', 'table_garbled'],
    ['PK\u0003\u0004\u0014\u0000\u0006\u0000', 'table_unreadable'],
    ['Ad,Tel\n"Fatih,1\nGazi,2', 'table_open_quote'],
    ['Fatih,1', 'table_no_headings'],
    ['Ad,Tel\n,\n', 'table_no_rows'],
    ['Ad,AD\nFatih,Gazi', 'table_repeated_column'],
    [`Ad${'\nFatih'.repeat(5001)}`, 'table_too_many_rows'],
    ['Ad'.repeat(50_001), 'table_too_large'],
  ])('is refused with the cause (%#)', async (text, code) => {
    await expect(namesIn(Buffer.from(text))).rejects.toMatchObject({ refusal: { code } });
  });
});

it('skips titles, empty rows and repeated headings, and counts rows as a spreadsheet does', () => {
  const text =
    'Liste, 2027;;\n;;\nSıra;TEL (cep);Ad\n1;="0312";"Fatih;\nMerkez"\n9;;\nSıra;TEL (cep);Ad\n2;; Gazi\u0307 ;fazla';
  expect(readTable(text, FORM)).toEqual({
    ignoredColumns: ['Sıra'],
    rows: [
      { row: 4, cells: { name: 'Fatih; Merkez', phone: '0312' }, problems: [] },
      {
        row: 7,
        cells: { name: 'Gazi' },
        problems: [expect.objectContaining({ code: 'row_too_wide' })],
      },
    ],
  });
});
