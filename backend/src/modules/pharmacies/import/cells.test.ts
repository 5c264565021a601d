import { expect, it } from 'vitest';
import { parseDate, parseHours, parseTime, timesIn } from './cells';

it.each([
  '2027-02-03',
  '03.02.2027',
  '3/2/2027',
  '3.2.27',
  '3 Şubat 2027',
  '03 ŞUBAT 2027 ÇARŞAMBA',
  'Çarşamba, 3 Şub 2027',
  '03-Feb-27',
  '3.02.2027 00:00:00',
])('reads %s as the third of February', (cell) => expect(parseDate(cell)).toBe('2027-02-03'));

it.each([
  '1/13/2027',
  '30.02.2027',
  '3 Şubat',
  'Feb 3, 2027',
  '46421',
  '03.02.2027 18:00',
  'yarın',
])('does not guess at the date %s', (cell) => expect(parseDate(cell)).toBeUndefined());

it('reads times as spreadsheets write them', () => {
  expect(['8.30', '08:30:00', '24:00', '6:00 PM', '12:15 am'].map(parseTime)).toEqual([
    '08:30',
    '08:30',
    '00:00',
    '18:00',
    '00:15',
  ]);
  expect(['8.3', '24:30', '25:00', '8', 'sabah'].flatMap((cell) => parseTime(cell) ?? [])).toEqual(
    [],
  );
  expect(parseHours('18.00 – 08.30')).toEqual({ opensAt: '18:00', closesAt: '08:30' });
});

it.each([
  ['GECE 23:00 KADAR', ['23:00']],
  ['08.30-19.00 arası.', ['08:30', '19:00']],
  ['Saat 22’de kapanır', ['22:00']],
  ['23’e kadar', ['23:00']],
  ['Gece yarısına kadar', ['00:00']],
  ['14.01.2027 tarihinde taşındı, No: 12', []],
])('finds the hours in the note “%s”', (note, times) => expect(timesIn(note)).toEqual(times));
