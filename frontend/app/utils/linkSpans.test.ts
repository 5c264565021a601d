import { linkSpans } from './linkSpans';

const linksIn = (text) => linkSpans(text).flatMap(({ url }) => url ?? []);

it('finds web addresses and phone numbers, without their punctuation', () => {
  expect(
    linksIn(
      'Bkz. https://a.example/yol?x=1, (www.b.example). Ara: 0 (312) 123-45-67 ya da +905321234567!',
    ),
  ).toEqual([
    'https://a.example/yol?x=1',
    'https://www.b.example',
    'tel:+903121234567',
    'tel:+905321234567',
  ]);
});

it('leaves dates, account numbers and other schemes as text', () => {
  expect(
    linksIn('06.01.2027 09:00, TR33 0006 1005 1978 6457 8413 26, javascript:alert(1)'),
  ).toEqual([]);
});

it('loses none of the text', () => {
  const text = 'Ara 0532 123 45 67 veya www.a.example, tamam mı?';
  expect(
    linkSpans(text)
      .map((span) => span.text)
      .join(''),
  ).toBe(text);
});
