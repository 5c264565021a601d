import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { line, mobileNumber, phoneNumber, prose, webLink } from './fields';
import { formatMoney, parseMoney } from './money';
import { formatPhone, parsePhone } from './phone';
import { votePercent } from './polls';
import { check } from './refusals';
import { addDays, townDate, townInstant, townTime } from './time';
import { byTurkishName, fold, upperTurkish } from './turkish';

const seeded = { seed: 20270106 };

describe('phone numbers', () => {
  it.each([
    '0532 123 45 67',
    '5321234567',
    '+90 (532) 123-45-67',
    '0090 532 123 4567',
    '905321234567',
    '\u202a+90 532 123 45 67\u202c',
  ])('reads %s as one mobile', (typed) => expect(mobileNumber.parse(typed)).toBe('+905321234567'));

  it.each(['0212 123 45 67', '+49 532 1234567', '+5321234567', '053212345', ''])(
    'refuses %s for sign-in',
    (typed) => {
      expect(check(mobileNumber, typed).refusals?.[0]?.error).toBe('Only Turkish mobile numbers');
    },
  );

  it('takes a landline for a shop', () => {
    expect(phoneNumber.parse('0212 123 45 67')).toBe('+902121234567');
  });

  it('reads back what it formats', () => {
    const phones = fc.stringMatching(/^\+90([2-5]\d{9}|444\d{4})$/);
    fc.assert(
      fc.property(phones, (phone) => parsePhone(formatPhone(phone)) === phone),
      seeded,
    );
  });
});

describe('money', () => {
  it.each([
    ['1.250,50', 125050],
    ['1.250', 125000],
    ['19,99', 1999],
    ['19.5', 1950],
    ['₺ 45', 4500],
    ['1,250.50', null],
    ['1,250', null],
    ['0.250', null],
    ['-5', null],
  ])('reads %s as %s', (typed, kurus) => expect(parseMoney(typed)).toBe(kurus));

  it('reads back what it formats', () => {
    expect(formatMoney(125050)).toBe('1.250,50 TL');
    const amounts = fc.integer({ min: 0, max: 1e12 });
    fc.assert(
      fc.property(amounts, (kurus) => parseMoney(formatMoney(kurus)) === kurus),
      seeded,
    );
  });
});

describe('Turkish text', () => {
  it('folds every way of typing a word alike', () => {
    expect(['İNŞAAT', 'inşaat', 'IŞIK', 'ışık'].map(fold)).toEqual([
      'insaat',
      'insaat',
      'isik',
      'isik',
    ]);
    expect(upperTurkish('ilanlar, ışık')).toBe('İLANLAR, IŞIK');
  });

  it('sorts as the Turkish collation does', () => {
    const names = ['İnönü', 'Çamlık', 'Irmak', 'Cami'].map((name) => ({ name }));
    expect(names.sort(byTurkishName).map(({ name }) => name)).toEqual([
      'Cami',
      'Çamlık',
      'Irmak',
      'İnönü',
    ]);
    const word = fc.stringMatching(/^[acçgğhıijoöpsştuüz]{1,5}$/);
    fc.assert(
      fc.property(
        word,
        word,
        (a, b) => byTurkishName({ name: a }, { name: b }) === a.localeCompare(b, 'tr'),
      ),
      seeded,
    );
  });

  it('drops what cannot be shown and keeps the rest', () => {
    expect(line(1, 20).parse(' a\u0000b\n c\u202e 🙂\ud83d')).toBe('ab c 🙂');
    expect(prose(1, 20).parse('a\r\nb')).toBe('a\nb');
  });

  it('takes only web addresses as links', () => {
    expect(webLink.parse('gazete.example/a')).toBe('https://gazete.example/a');
    expect(check(webLink, 'javascript:alert(1)').refusals?.[0]?.code).toBe('bad_link');
  });
});

it('rounds poll shares to one decimal', () => {
  const shares = (votes) =>
    votes.map((n) =>
      votePercent(
        n,
        votes.reduce((a, b) => a + b),
      ),
    );
  expect(shares([4, 4, 6])).toEqual([28.6, 28.6, 42.9]);
  expect(shares([1, 1, 1])).toEqual([33.3, 33.3, 33.3]);
  expect(shares([0, 0, 0])).toEqual([0, 0, 0]);
});

it('keeps the town’s time whatever the device’s zone', () => {
  const instant = townInstant('2027-01-13', '02:00');
  expect(new Date(instant).toISOString()).toBe('2027-01-12T23:00:00.000Z');
  expect([townDate(instant), townTime(instant)]).toEqual(['2027-01-13', '02:00']);
  expect(addDays('2027-02-28', 1)).toBe('2027-03-01');
});
