import { fetchLoveCodes } from '../clients/fetchLoveCodes.js';

// Organizations leave the list a few at a time, so a much shorter list is an incomplete download.
const MIN_SIZE_RATIO = 0.8;

async function replaceLoveCodes(client, loveCodes) {
  await client.query('lock table love_codes in exclusive mode');
  const { rowCount: storedCount } = await client.query('delete from love_codes');
  if (loveCodes.length === 0 || loveCodes.length < storedCount * MIN_SIZE_RATIO) {
    throw new Error(`the love code list is incomplete: ${loveCodes.length} valid rows, ${storedCount} stored`);
  }
  await client.query(
    `insert into love_codes (code, org_name, short_name, city)
     select * from jsonb_to_recordset($1) as entry (code text, "orgName" text, "shortName" text, city text)`,
    [JSON.stringify(loveCodes)],
  );
}

export default async function registerLoveCodeJobs(app) {
  app.jobs.define({
    name: 'refresh-love-codes',
    runsAtStart: true,
    cron: '40 4 * * *',
    async handler() {
      const loveCodes = await fetchLoveCodes(app.config);
      await app.db.runTransaction((client) => replaceLoveCodes(client, loveCodes));
    },
  });
}
