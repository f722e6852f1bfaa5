// The Ministry's sources of winning numbers that need no key. Each yields unvalidated lists; see winningList.js.
import { XMLParser } from 'fast-xml-parser';
import { parse as parseHtml } from 'node-html-parser';
import { parseDate } from '../../domain/dates.js';
import { buildPeriodId } from '../../domain/periods.js';
import { fetchText } from './http.js';

const PERIOD_PATTERN = /(\d{3})\s*年\s*(\d{1,2})\s*月?\s*[-~～、]\s*\d{1,2}/;
const CLAIM_WINDOW_PATTERN = /領獎期間自(\d+年\d+月\d+日)起至(\d+年\d+月\d+日)止/;

const rssParser = new XMLParser({ parseTagValue: false, isArray: (tagName) => tagName === 'item' });

function parsePeriodTitle(title = '') {
  const match = PERIOD_PATTERN.exec(title);
  return match && buildPeriodId(Number(match[1]), Number(match[2]));
}

function parseClaimWindow(text) {
  const match = CLAIM_WINDOW_PATTERN.exec(text);
  return match ? { claimStart: parseDate(match[1]), claimEnd: parseDate(match[2]) } : {};
}

/** Reads the numbers that follow `label`. Pages split a number over elements, so they are delimited by length. */
function findNumbers(lines, label, digitCount) {
  const linePattern = new RegExp(`^${label}[:：]?([\\d、]+)`);
  const numbersText = lines.map((line) => linePattern.exec(line)?.[1]).find(Boolean) ?? '';
  return numbersText.match(new RegExp(`\\d{1,${digitCount}}`, 'g')) ?? [];
}

/** Reads a list from elements whose text starts with the name of a tier. */
function parseList(title, elements) {
  const lines = elements.map((element) => element.text.replace(/\s/g, ''));
  return {
    id: parsePeriodTitle(title),
    special: findNumbers(lines, '特別獎', 8),
    grand: findNumbers(lines, '特獎', 8),
    first: findNumbers(lines, '頭獎', 8),
    extraSixth: findNumbers(lines, '增開六獎', 3),
    ...parseClaimWindow(lines.join()),
  };
}

export function createDrawFeeds({ invoiceFeedUrl, drawArchiveUrl }) {
  /** Returns the latest six lists, without claim windows. */
  async function fetchRssLists() {
    const items = rssParser.parse(await fetchText(`${invoiceFeedUrl}/invoice.xml`), true).rss?.channel?.item;
    if (!items) throw new Error('invoice.xml has no RSS items');
    return items.map(({ title, description = '' }) => parseList(title, parseHtml(description).querySelectorAll('p')));
  }

  /** `fileName` is index.html for the latest period, and lastNumber.html for the previous one. */
  async function fetchPageList(fileName) {
    const page = parseHtml(await fetchText(`${invoiceFeedUrl}/${fileName}`));
    // The navigation bar names both periods. The link to the page itself names its own.
    const titles = page.querySelectorAll(`a[href="${fileName}"]`).map((link) => link.text);
    return parseList(titles.join(), page.querySelectorAll('tr'));
  }

  /** Returns null when the archive has no page for `periodId`. */
  async function fetchArchiveList(periodId) {
    try {
      const page = parseHtml(await fetchText(`${drawArchiveUrl}/ETW183W2_${periodId.slice(0, 5)}/`));
      const rows = page.querySelectorAll('tr');
      return parseList(rows.map((row) => row.text).join(), rows);
    } catch (error) {
      if (error.status === 404) return null;
      throw error;
    }
  }

  return { fetchRssLists, fetchPageList, fetchArchiveList };
}
