import { groupBy, orderBy, pick } from 'es-toolkit';
import { getTaipeiDate } from '../../domain/dates.js';
import { addPeriods, getDrawTimestamp, getNextDrawPeriodId, PERIOD_ID_PATTERN } from '../../domain/periods.js';
import { createDrawFeeds } from '../clients/drawFeeds.js';
import { createPlatformClient } from '../clients/platform/createPlatformClient.js';
import { findDraw } from './queries.js';
import { storeWinningList } from './storeWinningList.js';
import { hasConsistentClaimWindow, parsePlatformList } from './winningList.js';

const OLDEST_ARCHIVED_PERIOD_ID = '10105-06';

/** Returns the newest period whose draw has begun at `timestampMs`. */
export function getDuePeriodId(timestampMs) {
  const periodId = getNextDrawPeriodId(getTaipeiDate(timestampMs));
  return timestampMs >= getDrawTimestamp(periodId) ? periodId : addPeriods(periodId, -1);
}

async function fetchPlatformList({ config, log }, periodId) {
  if (!config.platformAppId) return null;
  const response = await createPlatformClient({ config, log }).getWinningList(periodId);
  return response && parsePlatformList(response);
}

/** Returns the lists of every source that answers, most authoritative first. */
async function fetchRecentLists(app) {
  const duePeriodId = getDuePeriodId(Date.now());
  const feeds = createDrawFeeds(app.config);
  const results = await Promise.allSettled([
    fetchPlatformList(app, duePeriodId),
    fetchPlatformList(app, addPeriods(duePeriodId, -1)),
    feeds.fetchRssLists(),
    feeds.fetchPageList('index.html'),
    feeds.fetchPageList('lastNumber.html'),
  ]);
  for (const { reason } of results) {
    if (reason) app.log.warn({ err: reason }, 'source of winning numbers failed');
  }
  return results.flatMap(({ value }) => value ?? []).filter(({ id }) => PERIOD_ID_PATTERN.test(id));
}

/** Stores the first acceptable of one period's `lists`, with the announced claim window. Returns whether one was. */
async function storeBestList(app, lists) {
  const announcement = lists.find((list) => list.claimStart && hasConsistentClaimWindow(list)) ?? {};
  for (const list of lists) {
    if (await storeWinningList(app, { ...pick(announcement, ['claimStart', 'claimEnd']), ...list })) return true;
  }
  return false;
}

/** Stores new and corrected draws of the recent periods. Throws when no source yields an acceptable list. */
export async function refreshDraws(app) {
  const listsByPeriodId = groupBy(orderBy(await fetchRecentLists(app), ['id'], ['desc']), ({ id }) => id);
  let acceptedCount = 0;
  for (const lists of Object.values(listsByPeriodId)) {
    if (await storeBestList(app, lists)) acceptedCount += 1;
  }
  if (acceptedCount === 0) throw new Error('no source returned a valid winning list');
}

/** Fetches each missing older draw from the archive, newest first, until the archive has no page. */
export async function backfillDraws(app) {
  const feeds = createDrawFeeds(app.config);
  const newestPeriodId = addPeriods(getDuePeriodId(Date.now()), -1);
  for (let periodId = newestPeriodId; periodId >= OLDEST_ARCHIVED_PERIOD_ID; periodId = addPeriods(periodId, -1)) {
    if (await findDraw(app.db, periodId)) continue;
    const list = await feeds.fetchArchiveList(periodId);
    if (!list) return;
    await storeWinningList(app, list);
  }
}
