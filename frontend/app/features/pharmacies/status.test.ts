import type { DutyState } from '@citylife/contract/duty';
import { townInstant } from '@citylife/contract/time';
import { statusText } from './status';

it.each([
  ['08:30', 'Açık · yarın 08:30’a kadar'],
  ['06:00', 'Açık · yarın 06:00’ya kadar'],
  ['20:00', 'Açık · 20:00’ye kadar'],
  ['23:00', 'Açık · 23:00’e kadar'],
  ['22:45', 'Açık · 22:45’e kadar'],
  ['00:00', 'Açık · gece yarısına kadar'],
])('says in Turkish that a pharmacy is open until %s', (closesAt, text) => {
  const duty = { date: '2027-01-12', opensAt: '08:30', closesAt, open: true } as DutyState;
  expect(statusText(duty, townInstant('2027-01-12', '12:00'))).toBe(text);
});
