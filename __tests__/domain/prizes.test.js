import fc from 'fast-check';
import { checkPrize, findPossibleMatches } from '../../domain/prizes.js';

const DRAW = {
  id: '11311-12',
  special: '12345678',
  grand: '87654321',
  first: ['11122233', '99999233'],
  extraSixth: ['456'],
};

function checkDigits(digits, drawPeriod = DRAW) {
  return checkPrize({ number: `AB${digits}`, periodId: DRAW.id }, drawPeriod);
}

test.each([
  ['12345678', 'special', 10_000_000],
  ['87654321', 'grand', 2_000_000],
  ['11122233', 'first', 200_000],
  ['01122233', 'second', 40_000],
  ['00122233', 'third', 10_000],
  ['00022233', 'fourth', 4_000],
  ['00009233', 'fifth', 1_000],
  ['00000233', 'sixth', 200],
  ['00000456', 'extraSixth', 200],
])('%s wins the %s prize of %d', (digits, prizeTier, prizeAmount) => {
  expect(checkDigits(digits)).toEqual({ prizeStatus: 'win', prizeTier, prizeAmount });
});

test.each(['02345678', '07654321', '00000033'])('%s wins nothing', (digits) => {
  expect(checkDigits(digits)).toEqual({ prizeStatus: 'noWin', prizeTier: null, prizeAmount: 0 });
});

test.each([
  ['2025-01-25', 'pending'],
  ['2025-01-26', 'unchecked'],
])('without numbers, the status on %s is %s', (today, expectedStatus) => {
  expect(checkPrize({ number: 'AB12345678', periodId: DRAW.id }, undefined, today).prizeStatus).toBe(expectedStatus);
});

test('checks a draft that has a date but no period', () => {
  expect(checkPrize({ number: 'AB12345678', date: '2024-12-31' }, DRAW).prizeTier).toBe('special');
});

test('ignores the numbers of another period', () => {
  expect(checkPrize({ number: 'AB12345678', periodId: '11401-02' }, DRAW).prizeStatus).toBe('pending');
});

test('leaves a masked number unchecked', () => {
  expect(checkDigits('11122***').prizeStatus).toBe('unchecked');
});

test.each([
  ['AB00000233', 'cloud500'],
  ['AB00009233', 'fifth'],
])('of %s and its cloud prize of 500, only %s counts', (number, expectedTier) => {
  expect(checkPrize({ number, periodId: DRAW.id, cloudPrizeTier: 'cloud500' }, DRAW).prizeTier).toBe(expectedTier);
});

test('only the highest prize counts', () => {
  // Two digit values make overlapping matches frequent.
  const digitsArbitrary = fc.stringMatching(/^[01]{8}$/);
  const drawArbitrary = fc.record({
    id: fc.constant(DRAW.id),
    special: digitsArbitrary,
    grand: digitsArbitrary,
    first: fc.array(digitsArbitrary, { minLength: 1, maxLength: 5 }),
    extraSixth: fc.array(fc.stringMatching(/^[01]{3}$/), { maxLength: 2 }),
  });
  const amountsBySkippedDigitCount = [200_000, 40_000, 10_000, 4_000, 1_000, 200];

  const property = fc.property(digitsArbitrary, drawArbitrary, (digits, draw) => {
    const rules = [
      [draw.special, 10_000_000],
      [draw.grand, 2_000_000],
      ...draw.first.flatMap((number) =>
        amountsBySkippedDigitCount.map((amount, index) => [number.slice(index), amount]),
      ),
      ...draw.extraSixth.map((suffix) => [suffix, 200]),
    ];
    const matchedAmounts = rules.filter(([suffix]) => digits.endsWith(suffix)).map(([, amount]) => amount);

    expect(checkDigits(digits, draw).prizeAmount).toBe(Math.max(0, ...matchedAmounts));
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('lists every winning number that ends with 3 given digits', () => {
  expect(findPossibleMatches('233', { ...DRAW, grand: '00000233' })).toEqual([
    { tier: 'grand', winningNumber: '00000233' },
    { tier: 'first', winningNumber: '11122233' },
    { tier: 'first', winningNumber: '99999233' },
  ]);
});
