import { groupBy, range } from 'es-toolkit';
import { addDays, getTaipeiDate, getTaipeiTimestamp } from './dates.js';
import { addPeriods, getDrawDate, getNextDrawPeriodId } from './periods.js';

// The Ministry publishes the numbers between 13:00 and about 14:00.
const DRAW_REMINDER_HOUR = 15;
const CLAIM_REMINDER_HOUR = 10;
const CLAIM_REMINDER_DAYS_LEFT = [14, 2];
// One year ahead, for a user who does not open the app in between.
const DRAW_REMINDER_COUNT = 6;

function planDrawReminders(today) {
  return range(DRAW_REMINDER_COUNT).map((index) => {
    const periodId = addPeriods(getNextDrawPeriodId(today), index);
    return { type: 'draw', periodId, timestampMs: getTaipeiTimestamp(getDrawDate(periodId), DRAW_REMINDER_HOUR) };
  });
}

function planClaimReminders(unclaimedWins) {
  const winsByClaimEnd = groupBy(unclaimedWins, ({ claim }) => claim.claimEnd);
  return Object.entries(winsByClaimEnd).flatMap(([claimEnd, wins]) =>
    CLAIM_REMINDER_DAYS_LEFT.map((daysLeft) => ({
      type: 'claim',
      claimEnd,
      daysLeft,
      wins,
      timestampMs: getTaipeiTimestamp(addDays(claimEnd, -daysLeft), CLAIM_REMINDER_HOUR),
    })),
  );
}

/** Lists the reminders due after `nowMs`. Wins of `listWins` that share a deadline share their reminders. */
export function planReminders(unclaimedWins, nowMs) {
  const reminders = [...planDrawReminders(getTaipeiDate(nowMs)), ...planClaimReminders(unclaimedWins)];
  return reminders.filter(({ timestampMs }) => timestampMs > nowMs);
}
