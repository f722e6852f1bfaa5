// Prefixes of the Ministry of Finance's 6-digit industry codes (稅務行業標準分類). The grouping is model-labelled.
const PREFIXES_BY_CATEGORY = {
  utilities: ['3510', '3520', '3600', '482912'],
  convenienceStore: ['4711'],
  departmentStore: ['4712'],
  generalRetail: ['4719'],
  supermarket: ['471912', '471916'],
  grocery: ['471913', '472'],
  bakery: ['472922'],
  restaurant: ['472929', '561', '562'],
  clothing: ['473'],
  household: ['474'],
  electronics: ['4741', '483'],
  pharmacy: ['4751'],
  beauty: ['4752', '962'],
  booksAndHobbies: ['476'],
  fuel: ['4821'],
  vehicle: ['484', '951', '9591'],
  pets: ['485220', '485221', '485222', '75'],
  onlineShopping: ['4871'],
  transport: ['491', '492', '493', '501', '510', '5241', '5249', '7721'],
  travel: ['55', '79'],
  drinks: ['563'],
  entertainment: ['5914', '90', '91', '93'],
  telecom: ['610'],
  education: ['85'],
  medical: ['86'],
};

const CATEGORIES_BY_PREFIX = new Map(
  Object.entries(PREFIXES_BY_CATEGORY).flatMap(([category, prefixes]) => prefixes.map((prefix) => [prefix, category])),
);

/** Returns the category of the longest matching prefix of `industryCode`, or null. */
export function findIndustryCategory(industryCode) {
  for (let length = industryCode.length; length >= 2; length -= 1) {
    const category = CATEGORIES_BY_PREFIX.get(industryCode.slice(0, length));
    if (category) return category;
  }
  return null;
}
