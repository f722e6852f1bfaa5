import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { pickBy } from 'es-toolkit';
import { getPeriodId } from '../../domain/periods.js';
import { fetchPublicData, fetchPublicText } from './fetchPublicData.js';

/** Highest prize first. */
export const TIERS_BY_FILE_CODE = { C: 'cloudMillion', B: 'cloud2000', E: 'cloud800', D: 'cloud500' };
export const CLOUD_TIERS = Object.values(TIERS_BY_FILE_CODE);

const PAGE_FILE_NAMES = ['cloudNowNumber.html', 'cloudLastNumber.html'];
const LINK_PATTERN = /pdf\/(\d{4})(\d{2})\d{2}_[\w-]+_sorted_AI_([CBED])\.pdf/g;
const DOWNLOAD_TIMEOUT_MS = 20 * 60_000;

/** Returns `{ [periodId]: { [tier]: url } }` for the periods whose four lists are all published. */
export async function fetchCloudPrizeUrls({ invoiceFeedUrl }) {
  const urlsByPeriodId = {};
  for (const fileName of PAGE_FILE_NAMES) {
    const html = await fetchPublicText(`${invoiceFeedUrl}/${fileName}`);
    for (const [path, year, month, fileCode] of html.matchAll(LINK_PATTERN)) {
      const periodId = getPeriodId(`${year}-${month}`);
      urlsByPeriodId[periodId] ??= {};
      urlsByPeriodId[periodId][TIERS_BY_FILE_CODE[fileCode]] = `${invoiceFeedUrl}/${path}`;
    }
  }
  return pickBy(urlsByPeriodId, (urlsByTier) => CLOUD_TIERS.every((tier) => urlsByTier[tier]));
}

export async function downloadFile(url, filePath) {
  const response = await fetchPublicData(url, DOWNLOAD_TIMEOUT_MS);
  await pipeline(response.body, createWriteStream(filePath));
}
