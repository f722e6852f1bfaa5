import { memoize } from 'es-toolkit';
import moment from 'moment';
import 'moment/locale/zh-tw.js';
import { getTaipeiDate, ROC_YEAR_OFFSET } from '../domain/dates.js';
import { getPeriodMonthKeys } from '../domain/periods.js';

// Importing a moment locale makes it the global default.
moment.locale('en');

const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });
const CENTS_FORMAT = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

// moment formats; "{roc}" stands for the ROC year.
const LANGUAGE_FORMATS = {
  en: {
    momentLocale: 'en',
    currencySign: 'NT$',
    year: 'YYYY',
    month: 'MMM YYYY',
    monthName: 'MMM',
    date: 'MMM D, YYYY',
    monthDay: 'MMM D',
    longMonthDay: 'MMMM D',
    dayWithWeekday: 'ddd, MMM D',
    periodStart: 'MMM–',
    periodEnd: 'MMM YYYY',
  },
  'zh-TW': {
    momentLocale: 'zh-tw',
    currencySign: '$',
    year: '{roc}年',
    month: '{roc}年M月',
    monthName: 'M月',
    date: '{roc}/MM/DD',
    monthDay: 'M月D日',
    longMonthDay: 'M月D日',
    dayWithWeekday: 'M月D日 ddd',
    periodStart: '{roc}年MM-',
    periodEnd: 'MM月',
  },
};

function formatSign(value) {
  return value < 0 ? '−' : '';
}

function createFormatters(language) {
  const formats = LANGUAGE_FORMATS[language];

  function applyFormat(dateText, format) {
    const date = moment.utc(dateText).locale(formats.momentLocale);
    return date.format(format.replace('{roc}', date.year() - ROC_YEAR_OFFSET));
  }

  function applyTimestampFormat(timestamp, format) {
    return applyFormat(getTaipeiDate(Date.parse(timestamp)), format);
  }

  return {
    formatNumber: (value) => `${formatSign(value)}${NUMBER_FORMAT.format(Math.abs(value))}`,
    /** A null `currency` is NT$. */
    formatMoney(amount, currency) {
      const digits = (Number.isInteger(amount) ? NUMBER_FORMAT : CENTS_FORMAT).format(Math.abs(amount));
      return `${formatSign(amount)}${currency ? `${currency} ` : formats.currencySign}${digits}`;
    },
    formatInvoiceNumber: (invoiceNumber) => `${invoiceNumber.slice(0, 2)}-${invoiceNumber.slice(2)}`,
    formatYear: (year) => applyFormat(`${year}-01`, formats.year),
    formatMonth: (monthKey) => applyFormat(monthKey, formats.month),
    formatMonthName: (monthKey) => applyFormat(monthKey, formats.monthName),
    formatDate: (date) => applyFormat(date, formats.date),
    formatMonthDay: (date) => applyFormat(date, formats.monthDay),
    formatLongMonthDay: (date) => applyFormat(date, formats.longMonthDay),
    formatDayWithWeekday: (date) => applyFormat(date, formats.dayWithWeekday),
    formatPeriod(periodId) {
      const [firstMonthKey, lastMonthKey] = getPeriodMonthKeys(periodId);
      return applyFormat(firstMonthKey, formats.periodStart) + applyFormat(lastMonthKey, formats.periodEnd);
    },
    formatTimestampDate: (timestamp) => applyTimestampFormat(timestamp, formats.date),
    formatTimestampMonthDay: (timestamp) => applyTimestampFormat(timestamp, formats.monthDay),
    formatDateTime(timestamp) {
      const date = applyTimestampFormat(timestamp, formats.date);
      return `${date} ${moment(timestamp).utcOffset('+08:00').format('HH:mm')}`;
    },
    /** A `timestamp` from a server whose clock is ahead reads as just now. */
    formatTimeAgo: (timestamp) => moment.min(moment(timestamp), moment()).locale(formats.momentLocale).fromNow(),
  };
}

/** Returns the formatters of `language`. Chinese shows ROC years, and English Gregorian ones. */
export const getFormatters = memoize(createFormatters);
