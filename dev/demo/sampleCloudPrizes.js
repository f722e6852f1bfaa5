import { range } from 'es-toolkit';

const LISTS_BY_TIER = {
  cloudMillion: { letters: 'ZM', numberCount: 30 },
  cloud2000: { letters: 'ZT', numberCount: 100 },
  cloud800: { letters: 'ZE', numberCount: 200 },
  cloud500: { letters: 'ZF', numberCount: 1000 },
};

/** Builds an invented, sorted list. Its numbers end with an even digit, so they win nothing in the sample draws. */
export function buildSampleCloudNumbers(periodId, tier) {
  const { letters, numberCount } = LISTS_BY_TIER[tier];
  const firstSerial = Number(periodId.slice(0, 5)) * 2468;
  return range(numberCount).map((index) => `${letters}${firstSerial + index * 274}`);
}
