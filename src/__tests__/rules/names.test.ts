import fc from 'fast-check';

import { i18n } from '@/i18n';
import { parseName } from '@/rules/names';
import { parseSeats, seatFor, takeSeat } from '@/rules/seats';

it.each([
  ['  Pip ', 'Pip'],
  ['Mary \t\n Jane', 'Mary Jane'],
  ['\u00A0Pip\u200B\uFEFF', 'Pip'],
  ['Pi\u0000p\u202E', 'Pip'],
  ['Zoe\u0308', 'Zoë'],
])('tidies %j to %j', (typed, name) => {
  expect(parseName(typed, [])).toEqual({ ok: true, name });
});

it.each([
  'A',
  'a'.repeat(20),
  '🦊'.repeat(20),
  '👩🏽‍🌾'.repeat(20),
  '李明',
  'ليلى',
  'आरव',
  'علی\u200Cرضا',
])('accepts %s', (name) => expect(parseName(name, ['Pip'])).toEqual({ ok: true, name }));

it.each([
  ['', 'empty'],
  [' \t ', 'empty'],
  ['\u200B\u200D\u2060', 'empty'],
  ['\u3164\u2800\uFE0F\u00AD', 'empty'],
  ['\u0301', 'empty'],
  ['a'.repeat(21), 'tooLong'],
  ['🦊'.repeat(21), 'tooLong'],
  [`a${'\u0301'.repeat(200)}`, 'tooLong'],
  ['pip', 'taken'],
  [' PIP ', 'taken'],
  ['P\u200Dip', 'taken'],
  ['Ｐｉｐ', 'taken'],
  ['ZOË', 'taken'],
  ['zoe\u0308', 'taken'],
  ['STRAUSS', 'taken'],
  ['o’neil', 'taken'],
])('refuses %j as %s', (typed, problem) => {
  expect(parseName(typed, ['Pip', 'Zoë', 'Strauß', "O'Neil"])).toEqual({ ok: false, problem });
});

it('accepts again, unchanged, any name that it has accepted, but never twice', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 12 }), (typed) => {
    const first = parseName(typed, []);
    fc.pre(first.ok);
    expect(parseName(first.name, [])).toEqual(first);
    expect(parseName(typed, [first.name]).problem).toBe('taken');
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it.each(["O'Neil", '<b>', '{{name}}', '$t(common.ok)', '$& $1'])('shows %s as typed', (name) => {
  expect(i18n.t('game.passTo', { name })).toBe(`Pass to ${name}`);
});

describe('seats', () => {
  const [pip, ada] = ['Pip', 'Ada'].map((name) => ({ id: name, name }));
  const guest = (name) => ({ name, playerId: null });

  it('swaps sides when a profile is picked for both', () => {
    const seats = takeSeat({ a: seatFor(pip), b: seatFor(ada) }, 'b', seatFor(pip));
    expect([seats.a.name, seats.b.name]).toEqual(['Ada', 'Pip']);
  });

  it('holds guests to the name rules', () => {
    const seat = (a, b) => parseSeats({ a, b }, [pip]);
    expect(seat(seatFor(pip), guest(' Gran ')).b).toEqual(guest('Gran'));
    expect(seat(guest(''), seatFor(pip))).toEqual({ side: 'a', problem: 'empty' });
    expect(seat(seatFor(pip), guest('pip'))).toEqual({ side: 'b', problem: 'taken' });
    expect(seat(guest('Gran'), guest('GRAN'))).toEqual({ side: 'b', problem: 'taken' });
  });
});
