import { computePayout, getClaim, getClaimLocation } from '../../domain/claims.js';
import { planReminders } from '../../domain/reminders.js';

test.each([
  [200, 200],
  [500, 498],
  [800, 797],
  [1_000, 996],
  [4_000, 3_984],
  [10_000, 7_960],
  [10_000_000, 7_960_000],
])('a counter pays a prize of %d as %d', (prizeAmount, expectedAmount) => {
  expect(computePayout(prizeAmount).netAmount).toBe(expectedAmount);
});

test.each([
  [1_000, 'store'],
  [2_000, 'cooperative'],
  [40_000, 'cooperative'],
  [200_000, 'bank'],
])('a prize of %d can be claimed at a %s', (prizeAmount, expectedLocation) => {
  expect(getClaimLocation(prizeAmount)).toBe(expectedLocation);
});

test('an announced claim window takes precedence over the computed one', () => {
  const announcedWindow = { claimStart: '2025-02-06', claimEnd: '2025-05-07' };

  const claim = getClaim({ periodId: '11311-12', amount: 100 }, announcedWindow, '2025-05-07');

  expect(claim).toMatchObject({ status: 'unclaimed', daysLeft: 0 });
});

test('a win without a recorded amount can be claimed', () => {
  expect(getClaim({ periodId: '11311-12', amount: null }, undefined, '2025-03-01').status).toBe('unclaimed');
});

describe('planReminders', () => {
  const win = { claim: { claimEnd: '2025-05-05' } };

  function listDueTimes(type, wins, now) {
    const reminders = planReminders(wins, Date.parse(now)).filter((reminder) => reminder.type === type);
    return reminders.map(({ timestampMs }) => new Date(timestampMs).toISOString());
  }

  test('wins with one deadline share two reminders', () => {
    expect(listDueTimes('claim', [win, win], '2025-03-01')).toEqual([
      '2025-04-21T02:00:00.000Z',
      '2025-05-03T02:00:00.000Z',
    ]);
  });

  test('omits a reminder that is already due', () => {
    expect(listDueTimes('claim', [win], '2025-04-22')).toEqual(['2025-05-03T02:00:00.000Z']);
  });

  test('includes the draw of the same day before the numbers are published', () => {
    expect(listDueTimes('draw', [], '2025-03-25T09:00:00+08:00')[0]).toBe('2025-03-25T07:00:00.000Z');
  });
});
