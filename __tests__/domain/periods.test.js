import { getTaipeiDate } from '../../domain/dates.js';
import { computeClaimWindow, getDrawDate, getNextDrawPeriodId, getPeriodId } from '../../domain/periods.js';

test.each([
  ['2024-12-31T15:59:59Z', '2024-12-31'],
  ['2024-12-31T16:00:00Z', '2025-01-01'],
])('the Taipei date at %s is %s', (timestamp, expectedDate) => {
  expect(getTaipeiDate(Date.parse(timestamp))).toBe(expectedDate);
});

test.each([
  ['2024-11-01', '11311-12'],
  ['2024-12-31', '11311-12'],
  ['2025-01-01', '11401-02'],
  ['2010-04-30', '09903-04'],
])('%s is in period %s', (date, expectedPeriodId) => {
  expect(getPeriodId(date)).toBe(expectedPeriodId);
});

test('the draw is on the 25th of the month after the period', () => {
  expect(getDrawDate('11311-12')).toBe('2025-01-25');
});

test.each([
  ['2025-01-25', '11311-12'],
  ['2025-01-26', '11401-02'],
])('the next draw on %s is that of %s', (today, expectedPeriodId) => {
  expect(getNextDrawPeriodId(today)).toBe(expectedPeriodId);
});

test.each([
  ['a weekday', '11311-12', '2025-02-06', '2025-05-05'],
  ['a Saturday', '11503-04', '2026-06-06', '2026-09-07'],
  ['a Sunday', '11501-02', '2026-04-06', '2026-07-06'],
])('computes a claim window whose statutory end is %s', (_description, periodId, claimStart, claimEnd) => {
  expect(computeClaimWindow(periodId)).toEqual({ claimStart, claimEnd });
});
