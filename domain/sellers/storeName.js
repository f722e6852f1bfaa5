import { MAX_STORE_NAME_LENGTH } from '../invoices/limits.js';
import { normalizeText, truncateText } from '../text.js';

const BRANDS_BY_HEADQUARTERS_ID = new Map([
  ['22555003', '7-ELEVEN'],
  ['23060248', '全家'],
  ['23285582', '萊爾富'],
  ['16740494', '全聯'],
  ['22853565', 'OK mart'],
]);

/** A carrier or a CSV file gives a legal name but no headquarters ID. */
const BRANDS_BY_COMPANY_NAME = new Map([
  ['統一超商', '7-ELEVEN'],
  ['全家便利商店', '全家'],
  ['萊爾富國際', '萊爾富'],
  ['全聯實業', '全聯'],
  ['來來超商', 'OK mart'],
  ['富達零售', 'OK mart'],
  ['和德昌', '麥當勞'],
  ['悠旅生活事業', '星巴克'],
  ['安心食品服務', '摩斯漢堡'],
  ['三商家購', '美廉社'],
  ['統一生活事業', '康是美'],
  ['台灣屈臣氏個人用品商店', '屈臣氏'],
  ['寶雅國際', '寶雅'],
]);

const COMPANY_PATTERN = /^(.+?) ?(?:股份有限公司|有限公司|\(股\)公司) ?(.*)$/;
const BRANCH_SUFFIX_PATTERN = /店?(?:分公司|門市部?|營業所|分店)$/;
// "台北市第三二五分公司" is a filing number that no customer sees, and "台灣分公司" a foreign company's local entity.
const UNNAMED_BRANCH_PATTERN = /第[\dO○〇零一二三四五六七八九十百千]+(?:分公司|門市部?|營業所|分店)$|^[台臺]灣分公司$/;
const MAX_PART_LENGTH = MAX_STORE_NAME_LENGTH / 2 - 1;

/** Splits "全家便利商店股份有限公司蘇澳聖湖分公司" into `{ brand: '全家', branchName: '蘇澳聖湖店' }`. Either can be ''. */
export function parseLegalName(legalName, headquartersId) {
  const name = normalizeText(legalName);
  const [, companyName = name, branch = ''] = COMPANY_PATTERN.exec(name) ?? [];
  const knownBrand = BRANDS_BY_HEADQUARTERS_ID.get(headquartersId) ?? BRANDS_BY_COMPANY_NAME.get(companyName);
  return {
    brand: knownBrand ?? truncateText(companyName, MAX_PART_LENGTH),
    branchName: UNNAMED_BRANCH_PATTERN.test(branch)
      ? ''
      : truncateText(branch.replace(BRANCH_SUFFIX_PATTERN, '店'), MAX_PART_LENGTH),
  };
}

export function formatStoreName({ brand, branchName }) {
  return branchName ? `${brand} ${branchName}` : brand;
}

/** Returns the name by which customers know a seller, or null when `legalName` is empty or missing. */
export function getStoreName(legalName) {
  return formatStoreName(parseLegalName(legalName ?? '')) || null;
}
