import { SAMPLE_LOVE_CODES } from '../../demo/loveCodes.js';

// Less than the sample list, so that the client pages.
const MAX_PAGE_SIZE = 10;

export default async function registerLoveCodeList(platform) {
  const controls = { published: SAMPLE_LOVE_CODES };
  platform.controls.loveCodes = controls;

  platform.get('/ods/portal/api/v1/DonateCodeList', async ({ query }) => {
    const offset = Number(query.offset);
    const pageRows = controls.published.slice(offset, offset + Math.min(Number(query.limit), MAX_PAGE_SIZE));
    return pageRows.map(({ code, orgName, shortName, city }, index) => ({
      seq: offset + index + 1,
      donateCode: code,
      donateNm: orgName,
      donateShortNm: shortName ?? '',
      donateBan: '00000000',
      hsnNm: city,
    }));
  });
}
