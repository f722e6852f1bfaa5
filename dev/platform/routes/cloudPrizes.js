import { getPeriodId, getPeriodMonthKeys } from '../../../domain/periods.js';
import { TIERS_BY_FILE_CODE } from '../../../server/clients/cloudPrizeFiles.js';
import { buildSampleCloudNumbers } from '../../demo/sampleCloudPrizes.js';
import { renderNumbersPdf } from '../renderPdf.js';

const FILE_NAME_PATTERN = /^(\d{4})(\d{2}).*AI_(\w)\.pdf$/;

function createInitialState() {
  return {
    /** The part of each file name that changes when the lists are published again. */
    timestamp: 1,
    /** Tiers that the pages do not link yet. */
    unpublishedTiers: [],
    /** By tier, a function that returns the body to send instead of the sample list. */
    fileOverrides: {},
  };
}

export default async function registerCloudPrizeFiles(platform) {
  const controls = { ...createInitialState(), reset: () => Object.assign(controls, createInitialState()) };
  platform.controls.cloudPrizes = controls;

  function renderLinks(periodId) {
    const [firstMonthKey, lastMonthKey] = getPeriodMonthKeys(periodId);
    const prefix = `pdf/${firstMonthKey.replace('-', '')}${lastMonthKey.slice(-2)}_${controls.timestamp}`;
    return Object.entries(TIERS_BY_FILE_CODE)
      .filter(([, tier]) => !controls.unpublishedTiers.includes(tier))
      .flatMap(([fileCode]) => [`${prefix}_AI_${fileCode}.pdf`, `${prefix}_sorted_AI_${fileCode}.pdf`])
      .map((path) => `<a href="${path}">中獎號碼</a>`)
      .join('\n');
  }

  ['cloudNowNumber.html', 'cloudLastNumber.html'].forEach((fileName, index) => {
    platform.get(`/${fileName}`, async () => renderLinks(platform.controls.draws.published[index].id));
  });

  platform.get('/pdf/:fileName', async (request, reply) => {
    const [, year, month, fileCode] = FILE_NAME_PATTERN.exec(request.params.fileName);
    const tier = TIERS_BY_FILE_CODE[fileCode];
    const sampleNumbers = buildSampleCloudNumbers(getPeriodId(`${year}-${month}`), tier);
    return reply.type('application/pdf').send(controls.fileOverrides[tier]?.() ?? renderNumbersPdf(sampleNumbers));
  });
}
