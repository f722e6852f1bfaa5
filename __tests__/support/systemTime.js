const getRealNow = Date.now;

/** Makes `Date.now` continue from `timestamp`, for the rest of the test file. */
export function setSystemTime(timestamp) {
  const offsetMs = Date.parse(timestamp) - getRealNow();
  Date.now = () => getRealNow() + offsetMs;
}
