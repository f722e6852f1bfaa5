// The Ministry quotes nothing, so a quotation mark in an item name would make a CSV parser swallow the rows after
// it. The text is therefore split into rows first, and each row is parsed alone.
import { countBy, dropRightWhile, maxBy, trimEnd } from 'es-toolkit';
import Papa from 'papaparse';
import { isBlank } from './cells.js';

const DELIMITERS = [',', '|', ';', '\t'];
const DELIMITER_PATTERN = /(?:發票號碼|發票日期|[A-Z]{2}\d{5}[\d*]{3}|^"?[MD])[" ]*([|,;\t])/gim;
const PADDING_PATTERN = /\|"?([,;\t])[,;\t"]*$/gm;
const SAMPLE_LENGTH = 10_000;
const INVOICE_NUMBER_PATTERN = /[A-Z]{2}[- ]?\d{5}[\d*]{3}[" ]*[|,;\t]/i;
const ROW_TYPE_PATTERN = /^[\s",;|]*([MD])[" ]*[|,;\t]/i;
// The e-mail's two header lines, and the portal's two closing notes.
const BOILERPLATE_PATTERN = /^[\s",;|]*(表頭=|明細=|捐贈或作廢之發票|注意[:：])/;
const MAX_LINES_PER_ROW = 50;
// Several times the longest valid row. The limit bounds the parsing time of a file that is not a table.
const MAX_LINE_LENGTH = 5_000;

/** Returns the delimiter that `pattern` captures most often, or a comma. */
function findDelimiter(text, pattern) {
  const counts = countBy([...text.slice(0, SAMPLE_LENGTH).matchAll(pattern)], (match) => match[1]);
  return maxBy(DELIMITERS, (delimiter) => counts[delimiter] ?? 0);
}

/** Malformed quotes are literal text. Blank cells at the end are dropped. */
function splitCells(text, delimiter) {
  const result = text.includes('"') ? Papa.parse(text.trimEnd(), { delimiter, newline: '\r' }) : null;
  return dropRightWhile(result?.errors.length === 0 ? result.data[0] : text.split(delimiter), isBlank);
}

function splitLines(text, delimiter) {
  const lines = text.split(/\r\n|\r|\n/).map((line) => line.slice(0, MAX_LINE_LENGTH));
  if (delimiter !== '|') return lines;
  // A spreadsheet splits a pipe-delimited line at its commas, and saves it with its own delimiter, padding and quotes.
  const spreadsheetDelimiter = findDelimiter(text, PADDING_PATTERN);
  return lines.map((line) => splitCells(line, spreadsheetDelimiter).join());
}

function isBoilerplate(line) {
  return BOILERPLATE_PATTERN.test(line) && !INVOICE_NUMBER_PATTERN.test(line);
}

/** An item name can span lines: in quotes, or in an e-mail's D row up to the closing delimiter. */
function isContinuation(rowText, line, delimiter) {
  if (INVOICE_NUMBER_PATTERN.test(line) || ROW_TYPE_PATTERN.test(line)) return false;
  if (trimEnd(rowText, [' ', '"']).endsWith(delimiter)) return false;
  const hasOpenQuote = rowText.includes(`${delimiter}"`) && rowText.split('"').length % 2 === 0;
  return hasOpenQuote || ROW_TYPE_PATTERN.exec(rowText)?.[1].toUpperCase() === 'D';
}

/**
 * Returns the rows as `{ rowNumber, text, cells }`, without empty ones and the Ministry's notes. `rowNumber` is the
 * 1-based line where a row starts.
 */
export function splitRows(fileText) {
  const content = fileText.replaceAll('\ufeff', '');
  const delimiter = findDelimiter(content, DELIMITER_PATTERN);
  const rows = [];
  splitLines(content, delimiter).forEach((line, index) => {
    if (isBoilerplate(line)) return;
    const lastRow = rows.at(-1);
    if (lastRow && index < lastRow.rowNumber + MAX_LINES_PER_ROW && isContinuation(lastRow.text, line, delimiter)) {
      lastRow.text += `\n${line}`;
    } else if (line !== '') {
      rows.push({ rowNumber: index + 1, text: line });
    }
  });
  return rows
    .map(({ rowNumber, text }) => ({ rowNumber, text, cells: splitCells(text, delimiter) }))
    .filter(({ cells }) => cells.length > 0);
}
