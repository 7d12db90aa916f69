import fc from 'fast-check';
import { expect, test } from 'vitest';
import { check } from '../http/check';
import { commissionOn, firstPeriodPayments } from './commission';
import { formatIban, iban } from './iban';

const SLOVAK = 'SK3112000000198742637541';

test.each([SLOVAK, 'sk31 1200 0000 1987 4263 7541', ' IBAN: SK31\u00a01200-0000-1987-4263-7541 '])(
  '%s is read',
  (typed) => {
    expect(check(iban, typed).value).toBe(SLOVAK);
  },
);

test.each([
  ['', 'Zadajte IBAN'],
  ['198742637541/1200', 'kódom krajiny'],
  [SLOVAK.slice(0, -1), 'dĺžku'],
  [`${SLOVAK.slice(0, -1)}2`, 'preklep'],
])('"%s" is refused with its cause', (typed, cause) => {
  expect(check(iban, typed).fields?.input).toContain(cause);
});

test('any one wrong digit is caught', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 23 }), fc.integer({ min: 1, max: 9 }), (at, shift) => {
      const mistyped = SLOVAK.slice(0, at) + ((Number(SLOVAK[at]) + shift) % 10) + SLOVAK.slice(at + 1);
      expect(check(iban, formatIban(mistyped)).fields).toBeDefined();
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('a commission is the whole cent nearest to a fifth', () => {
  expect([1990, 1992, 1993, 9990].map(commissionOn)).toEqual([398, 398, 399, 1998]);
  fc.assert(
    fc.property(
      fc.nat(1e8),
      (cents) => Number.isInteger(commissionOn(cents)) && Math.abs(commissionOn(cents) * 5 - cents) <= 2,
    ),
    { seed: 8 },
  );
});

test('only the first paid period of the first subscription counts', () => {
  const pay = (day, end, amountCents = 1000, subscriptionId = 'a') => ({
    subscriptionId,
    amountCents,
    paidAt: new Date(day),
    periodEnd: new Date(end),
  });
  const [trial, first, instalment, elsewhere, renewal] = [
    pay(1, 7, 0),
    pay(7, 37),
    pay(20, 37),
    pay(21, 30, 1000, 'b'),
    pay(37, 67),
  ];
  expect(firstPeriodPayments([trial, first, instalment, elsewhere, renewal], new Date(5))).toEqual([
    first,
    instalment,
  ]);
  expect(firstPeriodPayments([first, renewal], new Date(8))).toEqual([]);
});
