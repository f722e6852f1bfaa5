import { identity, mapValues, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { buildCategorySlices, scaleBars } from '../../../domain/analysis/chartScales.js';
import { computeChangePercent, findPartialMonth } from '../../../domain/analysis/comparison.js';
import { summarizeMonths } from '../../../domain/analysis/ranges.js';
import { DIMENSIONS, filterInvoices, groupSpending } from '../../../domain/analysis/spending.js';
import { CATEGORIES } from '../../../domain/invoices/categories.js';
import { summarizeInvoices } from '../../../domain/invoices/totals.js';
import { buildInvoices } from '../../support/spendingFixtures.js';

const invoicesArbitrary = fc
  .array(
    fc.record({
      periodId: fc.constant('11409-10'),
      date: fc.constantFrom(null, '2025-09-01', '2025-10-04', '2025-10-05'),
      amount: fc.option(fc.integer({ min: 0, max: 1_000_000 }).map((cents) => cents / 100)),
      currency: fc.constantFrom(null, null, 'USD'),
      isVoid: fc.constantFrom(false, false, true),
      category: fc.constantFrom(null, ...CATEGORIES),
      storeName: fc.constantFrom(null, '晨光咖啡', 'constructor', '__proto__'),
      sellerId: fc.constantFrom(null, '12345675'),
    }),
    { maxLength: 40, size: 'max' },
  )
  .map(buildInvoices);

function assertForAllInvoices(assertion) {
  fc.assert(fc.property(invoicesArbitrary, assertion), { seed: 7 });
}

describe.each(DIMENSIONS)('the groups by %s', (dimension) => {
  test("add up to the Passbook's total and count", () => {
    assertForAllInvoices((invoices) => {
      const groups = groupSpending(invoices, dimension, identity);

      expect(sumBy(groups, ({ total }) => total)).toBeCloseTo(summarizeInvoices(invoices).total);
      expect(sumBy(groups, ({ count }) => count)).toBe(invoices.length);
    });
  });

  test('each list the invoices that they count', () => {
    assertForAllInvoices((invoices) => {
      for (const group of groupSpending(invoices, dimension, identity)) {
        expect(filterInvoices(invoices, { dimension, keys: [group.key] }, identity)).toEqual(group.invoices);
      }
    });
  });
});

test('at most five category slices cover the total and 100 percent', () => {
  assertForAllInvoices((invoices) => {
    const expectedTotal = summarizeInvoices(invoices).total;

    const slices = buildCategorySlices(groupSpending(invoices, 'category', identity));

    expect(slices.length).toBeLessThanOrEqual(5);
    expect(sumBy(slices, ({ total }) => total)).toBeCloseTo(expectedTotal);
    expect(sumBy(slices, ({ percent }) => percent)).toBe(expectedTotal > 0 ? 100 : 0);
  });
});

test.each([
  ['no spending', [0, 0], [0, 0]],
  ['one value', [0, 85], [0, 1]],
  ['ordinary values', [50, 100, 200], [0.25, 0.5, 1]],
  ['a refund', [-50, 100], [0, 1]],
  ['an outlier', [50, 100, 9_999_999], [0.325, 0.65, 1]],
])('bar heights with %s', (_description, values, expectedRatios) => {
  expect(scaleBars(values).map(({ ratio }) => ratio)).toEqual(expectedRatios);
});

test('only an outlier is marked as truncated', () => {
  expect(scaleBars([50, 100, 9_999_999]).map(({ isTruncated }) => isTruncated)).toEqual([false, false, true]);
});

test('several months keep their foreign amounts apart', () => {
  const monthSummaries = {
    '2025-01': { count: 2, total: 0.1, foreignTotals: { USD: 10.98 } },
    '2025-03': { count: 3, total: 0.2, foreignTotals: { USD: 1.1, JPY: 500 } },
  };

  expect(summarizeMonths(['2025-01', '2025-02', '2025-03'], monthSummaries)).toEqual({
    count: 5,
    total: 0.3,
    foreignTotals: { USD: 12.08, JPY: 500 },
  });
});

describe('the change from the range before', () => {
  const invoicesByMonth = {
    '2025-08': buildInvoices([{ date: '2025-08-01', amount: 200 }]),
    '2025-09': buildInvoices([
      { date: '2025-09-10', amount: 100 },
      { date: '2025-09-11', amount: 300 },
    ]),
  };
  const monthSummaries = mapValues(invoicesByMonth, summarizeInvoices);

  test.each([
    ['a past month uses the whole month before', '2025-10', '2025-11-10', -25],
    ['a month in progress uses the same days', '2025-10', '2025-10-10', 200],
    ['the 31st uses all of a shorter month', '2025-10', '2025-10-31', -25],
    ['a past year uses the whole year before', '2026', '2027-01-01', -50],
    ['a year in progress uses the same days', '2026', '2026-09-10', 0],
    ['a month after an empty one has none', '2025-08', '2025-11-10', null],
  ])('%s', (_description, range, today, expectedPercent) => {
    const partialMonthInvoices = invoicesByMonth[findPartialMonth(range, today)] ?? [];

    expect(computeChangePercent({ range, total: 300, today, monthSummaries, partialMonthInvoices })).toBe(
      expectedPercent,
    );
  });
});
