import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sum } from 'es-toolkit';
import { CLOUD_TIERS, downloadFile } from '../clients/cloudPrizeFiles.js';
import { EXTRACTION_TIMEOUT_MS, readPdfNumbers } from './readPdfNumbers.js';

/** The Ministry announces round counts, such as 30, 16,000, 100,000 and 4,350,000. Any other is a misreading. */
const COUNT_DIVISORS_BY_TIER = { cloudMillion: 5, cloud2000: 100, cloud800: 100, cloud500: 100 };

function assertCompleteList(tier, countsPerPage) {
  const numberCount = sum(countsPerPage);
  const divisor = COUNT_DIVISORS_BY_TIER[tier];
  if (numberCount === 0 || numberCount % divisor !== 0) {
    throw new Error(`the ${tier} list has ${numberCount} numbers, expected a positive multiple of ${divisor}`);
  }
  // The first page can be a cover, and the last one notes.
  if (countsPerPage.slice(1, -1).includes(0)) throw new Error(`the ${tier} list has a page without numbers`);
}

async function insertNumbers(client, periodId, filePaths) {
  const countsPerPageByFile = filePaths.map(() => []);
  await readPdfNumbers(filePaths, async ({ fileIndex, numbers }) => {
    countsPerPageByFile[fileIndex].push(numbers.length);
    await client.query(
      `insert into cloud_prize_numbers (period_id, tier, prefix, numbers)
       select $1, $2, left(number, 5) as prefix, array_agg(number) from unnest($3::text[]) as number group by prefix`,
      [periodId, CLOUD_TIERS[fileIndex], numbers],
    );
  });
  CLOUD_TIERS.forEach((tier, index) => assertCompleteList(tier, countsPerPageByFile[index]));
}

async function replaceLists(jobs, client, { periodId, urlsByTier, filePaths }) {
  await client.query('delete from cloud_prize_lists where period_id = $1', [periodId]);
  const { rowCount } = await client.query(
    'insert into cloud_prize_lists (period_id, urls_by_tier) values ($1, $2) on conflict do nothing',
    [periodId, urlsByTier],
  );
  // Another instance has just loaded the period.
  if (rowCount === 0) return;
  await insertNumbers(client, periodId, filePaths);
  await jobs.send('match-cloud-prizes', { periodId }, { client });
}

/** Replaces a period's lists of all four tiers and enqueues their matching. After any failure, nothing has changed. */
export async function loadCloudPrizes({ db, jobs }, periodId, urlsByTier) {
  const downloadDirectory = await mkdtemp(path.join(tmpdir(), 'piaoji-cloud-prizes-'));
  const filePaths = CLOUD_TIERS.map((tier) => path.join(downloadDirectory, `${tier}.pdf`));
  try {
    for (const [index, tier] of CLOUD_TIERS.entries()) await downloadFile(urlsByTier[tier], filePaths[index]);
    await db.runTransaction((client) => replaceLists(jobs, client, { periodId, urlsByTier, filePaths }), {
      // The transaction is idle while the child process opens a file.
      idleTimeoutMs: EXTRACTION_TIMEOUT_MS,
    });
  } finally {
    await rm(downloadDirectory, { recursive: true });
  }
}
