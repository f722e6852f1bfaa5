// The Ministry's RSS feed, number pages and archive: our own markup, with the quirks of theirs.
import { getTaipeiDate, ROC_YEAR_OFFSET } from '../../../domain/dates.js';
import { buildSampleDraws } from '../../demo/sampleDraws.js';

const RSS_ITEM_COUNT = 6;
const PAGE_FILE_NAMES = ['index.html', 'lastNumber.html'];

function formatPeriod({ id }, separator) {
  return `${id.slice(0, 3)}年 ${id.slice(3).replace('-', separator)}月`;
}

function formatRocDate(date) {
  const [year, month, day] = date.split('-');
  return `${year - ROC_YEAR_OFFSET}年${month}月${day}日`;
}

function listTiers({ special, grand, first, extraSixth }) {
  const numbersByLabel = { 特別獎: [special], 特獎: [grand], 頭獎: first, 增開六獎: extraSixth };
  return Object.entries(numbersByLabel).filter(([, numbers]) => numbers.length > 0);
}

function renderRssItem(draw) {
  const description = listTiers(draw).map(([label, numbers]) => `<p>${label}：${numbers.join('、')}</p>`);
  return `<item><title><![CDATA[${formatPeriod(draw, '~')}]]></title>
    <description><![CDATA[${description.join('')}]]></description></item>`;
}

function renderRows(draw) {
  const tierRows = listTiers(draw).map(([label, numbers]) => {
    const cells = numbers.map((number) => `<p><b>${number.slice(0, -3)}</b><em>${number.slice(-3)}</em></p>`);
    return `<tr><th>${label}</th><td>${cells.join('\n')}<p>末${numbers[0].length}位相同者中獎</p></td></tr>`;
  });
  const claimWindow = `領獎期間自${formatRocDate(draw.claimStart)}起至${formatRocDate(draw.claimEnd)}止`;
  return `${tierRows.join('\n')}<tr><td>${claimWindow}</td></tr>`;
}

/** Like the real pages, it names both periods and has its table twice. */
function renderPage(draws, drawIndex) {
  const links = PAGE_FILE_NAMES.map(
    (fileName, index) => `<a href="${fileName}">${formatPeriod(draws[index], '-')}</a>`,
  );
  return `<nav>${links.join('')}</nav>${`<table>${renderRows(draws[drawIndex])}</table>`.repeat(2)}`;
}

export default async function registerDrawFeeds(platform) {
  const controls = {
    /** Newest first. */
    published: buildSampleDraws(getTaipeiDate(Date.now())),
    /** `{ status, body }` by path, sent instead of the regular response. */
    responseOverrides: {},
    findDraw: (periodId) => controls.published.find(({ id }) => id === periodId),
    /** Adds `draw`, or replaces the published draw of its period. */
    publishDraw(draw) {
      const otherDraws = controls.published.filter(({ id }) => id !== draw.id);
      controls.published = [draw, ...otherDraws].sort((first, second) => second.id.localeCompare(first.id));
    },
    reset() {
      controls.published = buildSampleDraws(getTaipeiDate(Date.now()));
      controls.responseOverrides = {};
    },
  };
  platform.controls.draws = controls;

  platform.addHook('onRequest', async (request, reply) => {
    reply.type('text/html; charset=utf-8');
    const override = controls.responseOverrides[request.url];
    if (override) return reply.code(override.status).send(override.body);
  });

  platform.get('/invoice.xml', async (_request, reply) => {
    const items = controls.published.slice(0, RSS_ITEM_COUNT).map(renderRssItem);
    reply.type('text/xml');
    return `<?xml version="1.0" encoding="UTF-8"?><rss version="2.0"><channel>${items.join('\n')}</channel></rss>`;
  });

  PAGE_FILE_NAMES.forEach((fileName, index) => {
    platform.get(`/${fileName}`, async () => renderPage(controls.published, index));
  });

  platform.get('/etw-main/ETW183W2_:term/', async (request, reply) => {
    const draw = controls.published.find(({ id }) => id.startsWith(request.params.term));
    if (!draw) return reply.code(404).send('查無資料');
    return `<table><tr><th>年月份</th><td>${formatPeriod(draw, ' ~ ')}</td></tr>${renderRows(draw)}</table>`;
  });
}
