import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { LOVE_CODE_PATTERN } from '../../domain/loveCodes.js';
import { parseBatch } from '../../domain/sync/parseBatch.js';
import { fetchSuccessfulResponse } from './http.js';

const PAGE_SIZE = 500;
const MAX_ROW_COUNT = 20_000;

const nameSchema = z.string().trim().max(200);
const rowSchema = z
  .object({
    donateCode: z.string().trim().regex(LOVE_CODE_PATTERN),
    donateNm: nameSchema.min(1),
    donateShortNm: nameSchema.nullish(),
    hsnNm: nameSchema.nullish(),
  })
  .transform((row) => ({
    code: row.donateCode,
    orgName: row.donateNm,
    shortName: row.donateShortNm || null,
    city: row.hsnNm || null,
  }));

/** Returns the valid rows of every page of the Ministry's open data list. */
export async function fetchLoveCodes({ loveCodesUrl }) {
  const rows = [];
  while (rows.length <= MAX_ROW_COUNT) {
    const response = await fetchSuccessfulResponse(`${loveCodesUrl}?limit=${PAGE_SIZE}&offset=${rows.length}`);
    const pageRows = z.array(z.unknown()).parse(await response.json());
    if (pageRows.length === 0) return uniqBy(parseBatch(rowSchema, rows).records, ({ code }) => code);
    rows.push(...pageRows);
  }
  throw new Error(`the love code list has more than ${MAX_ROW_COUNT} rows`);
}
