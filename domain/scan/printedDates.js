import { uniq } from 'es-toolkit';
import { parseDate } from '../dates.js';
import { getPeriodId } from '../periods.js';

const CHINESE_DIGITS = '〇一二三四五六七八九';
// Recognition often reads a dash between digits as 一, so a numeral next to an Arabic digit is not converted.
const CHINESE_NUMERAL_PATTERN = /(?<!\d)[〇○零一二三四五六七八九十百]+(?!\d)/g;
// "114年12月" is one month, so without a separator the second month needs two digits.
const PERIOD_PATTERN = /(20\d{2}|1\d{2})年(?:(\d{1,2})月?[-~〜、,.·/至一]{1,2}(\d{1,2})(?![\d日])|(\d{1,2})(\d{2})月)/g;
// The time can follow the day without a space: "2021-07-2919:38:05".
const DATE_PATTERN =
  /(?<![\d-])(20\d{2}|1\d{2}) ?(?:[-/.]{1,2} ?(\d{1,2}) ?[-/.]{1,2}|年 ?(\d{1,2}) ?月) ?(\d{1,2})(?=\d{2}:|\D|$)/g;
// A date after one of these labels ends a coupon or a claim window, and is not the date of issue.
const DEADLINE_PATTERN = /(?:有效|期限|到期|截止|[領领兌兑][獎奖]).*/;

/** Converts a numeral written digit by digit (一一五) or with units (一百一十五, 十二). */
function convertChineseNumeral(numeral) {
  const digits = numeral
    .replace(/[○零]/g, '〇')
    .replace(/(^|百)十/, '$1一十')
    .replace(/十$/, '〇')
    .replace(/[十百]/g, '');
  return [...digits].map((digit) => CHINESE_DIGITS.indexOf(digit)).join('');
}

function findLinePeriods(line) {
  const text = line.replaceAll(' ', '').replace(CHINESE_NUMERAL_PATTERN, convertChineseNumeral);
  return [...text.matchAll(PERIOD_PATTERN)].flatMap(([, year, ...months]) => {
    const [firstMonth, lastMonth] = months.filter(Boolean).map(Number);
    const firstDate = parseDate(`${year}-${firstMonth}-1`);
    return firstDate && firstMonth % 2 === 1 && lastMonth === firstMonth + 1 ? getPeriodId(firstDate) : [];
  });
}

function findLineDates(line) {
  const matches = [...line.replace(DEADLINE_PATTERN, '').matchAll(DATE_PATTERN)];
  return matches.flatMap(([, ...parts]) => parseDate(parts.filter(Boolean).join('-')) ?? []);
}

/** Lists the IDs of the distinct periods printed in normalized `lines`: "114年07-08月", "一一二年三、四月份". */
export function findPrintedPeriods(lines) {
  return uniq(lines.flatMap(findLinePeriods));
}

/** Returns the index of the first of normalized `lines` that prints a period, or -1. */
export function findPeriodLineIndex(lines) {
  return lines.findIndex((line) => findLinePeriods(line).length > 0);
}

/** Lists the distinct valid dates printed in normalized `lines`, in reading order. */
export function findPrintedDates(lines) {
  return uniq(lines.flatMap(findLineDates));
}
