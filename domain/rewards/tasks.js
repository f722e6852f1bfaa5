import { groupBy, sortBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import { addDays, addMonths, getMonthKey, getWeekday } from '../dates.js';

const RECOMMENDATION_WINDOW_DAYS = 60;

/** Returns the week (from Monday) or month that contains `today`, or no dates for a task that does not recur. */
function getRecurrenceRange(recurrence, today) {
  if (recurrence === 'weekly') {
    const startDate = addDays(today, -((getWeekday(today) + 6) % 7));
    return { startDate, endDate: addDays(startDate, 6) };
  }
  if (recurrence === 'monthly') {
    const monthKey = getMonthKey(today);
    return { startDate: `${monthKey}-01`, endDate: addDays(`${addMonths(monthKey, 1)}-01`, -1) };
  }
  return {};
}

/** Returns the `{ id, startDate, endDate }` in which `task` counts events and pays once. A null date is unbounded. */
export function getTaskCycle(task, today) {
  const range = getRecurrenceRange(task.recurrence, today);
  return {
    id: range.startDate ? `${task.id}/${range.startDate}` : task.id,
    startDate: [range.startDate, task.startDate].filter(Boolean).sort().pop() ?? null,
    endDate: [range.endDate, task.endDate].filter(Boolean).sort().shift() ?? null,
  };
}

/**
 * Counts the member's events that `task` asks for, from `startDate` on.
 *
 * @param {{ kind: string, date: string, category: ?string, source: ?string, eventCount: number }[]} activity
 */
export function countTaskEvents(task, activity, startDate) {
  const eventKind = task.kind === 'community' ? 'invoice' : task.kind;
  const matchingEvents = activity.filter(
    ({ kind, date, category, source }) =>
      kind === eventKind &&
      (!startDate || date >= startDate) &&
      (!task.category || category === task.category) &&
      (!task.source || source === task.source),
  );
  return sumBy(matchingEvents, ({ eventCount }) => eventCount);
}

/** Counts the recent invoices for which `task` is recommended. Returns null for a task that every member gets. */
export function countRecommendingInvoices(task, activity, today) {
  if (task.kind !== 'invoice' || !task.category) return null;
  return countTaskEvents(task, activity, addDays(today, -RECOMMENDATION_WINDOW_DAYS));
}

/** A community goal is done only for members who contributed to it. */
export function getTaskState({ isClaimed, progress, target, contribution }) {
  if (isClaimed) return 'claimed';
  return progress >= target && contribution > 0 ? 'done' : 'open';
}

/** Orders tasks by what to do next: done ones, the most advanced open one of each kind, other open ones, claimed. */
export function rankTasks(tasks) {
  const { done = [], open = [], claimed = [] } = groupBy(tasks, ({ state }) => state);
  const openByProgress = sortBy(open, [({ progress, target }) => -progress / target]);
  return uniq([...done, ...uniqBy(openByProgress, ({ kind }) => kind), ...openByProgress, ...claimed]);
}
