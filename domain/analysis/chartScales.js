import { partition, sum, sumBy } from 'es-toolkit';
import { roundToCents } from '../amounts.js';

const OUTLIER_FACTOR = 6;
const HEIGHT_BESIDE_OUTLIER = 0.65;
const MAX_SLICE_COUNT = 5;

/**
 * Returns `{ ratio, isTruncated }` for each value, where `ratio` is the bar's height from 0 to 1.
 * A single outlier is truncated, so that the other bars can still be compared with each other.
 */
export function scaleBars(values) {
  const [largest, secondLargest, thirdLargest] = values
    .filter((value) => value > 0)
    .sort((first, second) => second - first);
  const hasOutlier = thirdLargest !== undefined && largest > secondLargest * OUTLIER_FACTOR;
  const axisMax = hasOutlier ? secondLargest / HEIGHT_BESIDE_OUTLIER : largest;
  return values.map((value) => ({ ratio: value > 0 ? Math.min(value / axisMax, 1) : 0, isTruncated: value > axisMax }));
}

/** Rounds the shares of positive `values` to whole percentages that add up to 100, by largest remainder. */
function computePercentages(values) {
  const total = sum(values);
  const shares = values.map((value) => (value / total) * 100);
  const roundedUpIndexes = [...shares.keys()]
    .sort((first, second) => (shares[second] % 1) - (shares[first] % 1))
    .slice(0, 100 - sumBy(shares, Math.floor));
  return shares.map((share, index) => Math.floor(share) + (roundedUpIndexes.includes(index) ? 1 : 0));
}

/**
 * Returns at most five `{ category, keys, total, percent }` for category groups that are sorted by total.
 * The smallest categories join the slice `other`; `keys` lists the categories in a slice.
 */
export function buildCategorySlices(categories) {
  const namedCount = categories.length > MAX_SLICE_COUNT ? MAX_SLICE_COUNT - 1 : MAX_SLICE_COUNT;
  const [namedGroups, unnamedGroups] = partition(categories, ({ key }) => key !== 'other');
  const otherGroups = [...namedGroups.slice(namedCount), ...unnamedGroups];
  const slices = [
    ...namedGroups.slice(0, namedCount).map(({ key, total }) => ({ category: key, keys: [key], total })),
    {
      category: 'other',
      keys: otherGroups.map(({ key }) => key),
      total: roundToCents(sumBy(otherGroups, ({ total }) => total)),
    },
  ].filter(({ total }) => total > 0);
  const percentages = computePercentages(slices.map(({ total }) => total));
  return slices.map((slice, index) => ({ ...slice, percent: percentages[index] }));
}
