import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { getPeriodId } from '../../domain/periods.js';
import { DOWNLOAD_LIMITS, fetchSuccessfulResponse, fetchText } from './http.js';

/** Highest prize first. */
export const TIERS_BY_FILE_CODE = { C: 'cloudMillion', B: 'cloud2000', E: 'cloud800', D: 'cloud500' };
export const CLOUD_TIERS = Object.values(TIERS_BY_FILE_CODE);

const PAGE_FILE_NAMES = ['cloudNowNumber.html', 'cloudLastNumber.html'];
const LINK_PATTERN = /pdf\/(\d{4})(\d{2})\d{2}_[\w-]+_sorted_AI_([CBED])\.pdf/g;

/** Returns `{ [tier]: url }` of the period's lists, or null until all four are published. */
export async function fetchCloudPrizeUrls({ invoiceFeedUrl }, periodId) {
  const urlsByTier = {};
  for (const fileName of PAGE_FILE_NAMES) {
    const html = await fetchText(`${invoiceFeedUrl}/${fileName}`);
    for (const [path, year, month, fileCode] of html.matchAll(LINK_PATTERN)) {
      if (getPeriodId(`${year}-${month}`) !== periodId) continue;
      urlsByTier[TIERS_BY_FILE_CODE[fileCode]] = `${invoiceFeedUrl}/${path}`;
    }
    if (CLOUD_TIERS.every((tier) => urlsByTier[tier])) return urlsByTier;
  }
  return null;
}

export async function downloadFile(url, filePath) {
  const response = await fetchSuccessfulResponse(url, DOWNLOAD_LIMITS);
  await pipeline(response.body, createWriteStream(filePath));
}
