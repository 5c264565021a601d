import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dutiesAt, dutyDay, dutySpan, type Duty } from './duty';
import { metresBetween, parseDegrees } from './places';
import { addDays, DAY, MINUTE, townInstant, townTime } from './time';

const duty = (name: string, date: string, opensAt = '08:30', closesAt = '08:30'): Duty => ({
  id: `${name} ${date}`,
  pharmacyId: name,
  name,
  date,
  opensAt,
  closesAt,
  neighbourhoodId: 'fatih',
  address: 'Okul Sok. 1',
  phone: '+903120000001',
  lat: 39.2,
  lng: 33.6,
  note: '',
});

function shownAt(duties: Duty[], date: string, time: string) {
  const { items, published } = dutiesAt(duties, townInstant(date, time), '08:30');
  const states = items.map(
    ({ name, open, ended }) => `${name} ${open ? 'open' : ended ? 'ended' : 'later'}`,
  );
  return { states, published };
}

it('shows last evening’s duty first, as open, at two in the morning', () => {
  const duties = [
    duty('Ada', '2027-01-12', '08:30', '00:00'),
    duty('Zafer', '2027-01-12', '18:00', '08:30'),
    duty('Barış', '2027-01-13'),
  ];
  expect(shownAt(duties, '2027-01-13', '02:00')).toEqual({
    states: ['Zafer open', 'Ada ended'],
    published: true,
  });
  expect(shownAt(duties, '2027-01-12', '12:00').states).toEqual(['Ada open', 'Zafer later']);
  expect(shownAt(duties, '2027-01-13', '08:29').states).toEqual(['Zafer open', 'Ada ended']);
  expect(shownAt(duties, '2027-01-13', '08:30').states).toEqual(['Barış open']);
});

it('lets yesterday stand in while today has no rota, and no day before that', () => {
  const duties = [duty('Ada', '2027-01-12'), duty('Zafer', '2027-01-12', '09:30', '09:30')];
  expect(shownAt(duties, '2027-01-13', '09:00')).toEqual({
    states: ['Zafer open', 'Ada ended'],
    published: false,
  });
  expect(shownAt(duties, '2027-01-14', '09:00')).toEqual({ states: [], published: false });
});

it('sorts names as Turkish does', () => {
  const duties = ['İnönü', 'Çamlık', 'Irmak', 'Cami'].map((name) => duty(name, '2027-01-12'));
  const { items } = dutiesAt(duties, townInstant('2027-01-12', '12:00'), '08:30');
  expect(items.map(({ name }) => name)).toEqual(['Cami', 'Çamlık', 'Irmak', 'İnönü']);
});

it('finds every open pharmacy, whatever the hours, in the duty day and its two neighbours', () => {
  const start = townInstant('2027-01-10');
  const time = fc.nat(47).map((half) => townTime(start + half * 30 * MINUTE));
  const anyDuty = fc
    .tuple(fc.nat(6), time, time)
    .map(([day, opens, closes]) => duty(opens + closes, addDays('2027-01-10', day), opens, closes));
  const instant = fc.nat(7 * 48).map((half) => start + half * 30 * MINUTE);
  const property = fc.property(fc.array(anyDuty), instant, time, (duties, at, handover) => {
    const today = dutyDay(at, handover);
    const near = duties.filter(
      ({ date }) => Math.abs(townInstant(date) - townInstant(today)) <= DAY,
    );
    const open = duties.map(dutySpan).filter(({ from, until }) => from <= at && at < until);
    const { items } = dutiesAt(near, at, handover);
    expect(items.map((item) => item.open)).toEqual(items.map((_, index) => index < open.length));
    expect(items.length).toBeGreaterThanOrEqual(open.length);
  });
  fc.assert(property, { seed: 20270106, numRuns: 300 });
});

it('measures distances and reads degrees', () => {
  expect(metresBetween({ lat: 39, lng: 33 }, { lat: 40, lng: 33 })).toBeCloseTo(111_195, -1);
  expect(metresBetween({ lat: 60, lng: 33 }, { lat: 60, lng: 33.01 })).toBeCloseTo(556, 0);
  expect(['40,2386', ' 40.2386° ', '4.023.860', ''].map(parseDegrees)).toEqual([
    40.2386,
    40.2386,
    NaN,
    NaN,
  ]);
});
