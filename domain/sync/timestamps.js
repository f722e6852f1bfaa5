// A timestamp is an ISO string in UTC with milliseconds, so string order is time order.

export function getLatestTimestamp(...timestamps) {
  return timestamps.reduce((latest, timestamp) => (timestamp > latest ? timestamp : latest));
}

export function getEarliestTimestamp(first, second) {
  return first < second ? first : second;
}

/** Returns the time of an edit made at `now`: later than the version that it replaces, even on a slow clock. */
export function getEditTimestamp(previousUpdatedAt, now) {
  return now > previousUpdatedAt ? now : new Date(Date.parse(previousUpdatedAt) + 1).toISOString();
}
