import { getLastDueMonthKey } from '../../../domain/rewards/extraDraws.js';
import { getPetForm, getPetMood } from '../../../domain/rewards/pet.js';
import { getTaskCycle, rankTasks } from '../../../domain/rewards/tasks.js';

test.each([
  [{ recurrence: 'once' }, '2027-01-10', { id: 'task', startDate: null, endDate: null }],
  [{ recurrence: 'weekly' }, '2027-01-10', { id: 'task/2027-01-04', startDate: '2027-01-04', endDate: '2027-01-10' }],
  [{ recurrence: 'weekly' }, '2027-01-11', { id: 'task/2027-01-11', startDate: '2027-01-11', endDate: '2027-01-17' }],
  [{ recurrence: 'monthly' }, '2028-02-10', { id: 'task/2028-02-01', startDate: '2028-02-01', endDate: '2028-02-29' }],
  [
    { recurrence: 'monthly', startDate: '2027-01-05', endDate: '2027-01-20' },
    '2027-01-10',
    { id: 'task/2027-01-01', startDate: '2027-01-05', endDate: '2027-01-20' },
  ],
])('finds the cycle of %j on %s', (task, today, expectedCycle) => {
  expect(getTaskCycle({ id: 'task', ...task }, today)).toEqual(expectedCycle);
});

test('ranks done tasks first, then one open task of each kind', () => {
  const tasks = [
    { id: 'claimed', kind: 'invoice', state: 'claimed', progress: 10 },
    { id: 'secondInvoice', kind: 'invoice', state: 'open', progress: 5 },
    { id: 'referral', kind: 'referral', state: 'open', progress: 1 },
    { id: 'firstInvoice', kind: 'invoice', state: 'open', progress: 9 },
    { id: 'done', kind: 'invoice', state: 'done', progress: 10 },
  ].map((task) => ({ ...task, target: 10 }));

  expect(rankTasks(tasks).map(({ id }) => id)).toEqual([
    'done',
    'firstInvoice',
    'referral',
    'secondInvoice',
    'claimed',
  ]);
});

test.each([
  [null, 'asleep'],
  ['2027-01-09T12:00:01Z', 'happy'],
  ['2027-01-09T12:00:00Z', 'content'],
  ['2027-01-07T00:00:00Z', 'hungry'],
  ['2027-01-03T00:00:00Z', 'asleep'],
])('a pet last fed at %s is %s on January 10', (lastFedAt, expectedMood) => {
  expect(getPetMood({ lastFedAt }, Date.parse('2027-01-10T00:00:00Z'))).toBe(expectedMood);
});

test.each([
  [24, 0, 'plain'],
  [25, 0, 'spotted'],
  [99, 0, 'peeking'],
  [100, 59, 'hatchling'],
  [100, 9999, 'crown'],
])('growth %i with friendship %i has the form %s', (growth, friendship, expectedForm) => {
  expect(getPetForm({ growth, friendship })).toBe(expectedForm);
});

test.each([
  ['2027-01-04', '2026-11'],
  ['2027-01-05', '2026-12'],
])('on %s the newest extra draw that is due is %s', (today, expectedMonthKey) => {
  expect(getLastDueMonthKey(today)).toBe(expectedMonthKey);
});
