// The layout of the Ministry's BGMOPEN1.csv: a BOM, a header, a row with the extract date, and full-width digits.
export const REGISTRY_HEADER =
  '\uFEFF營業地址,統一編號,總機構統一編號,營業人名稱,資本額,設立日期,組織別名稱,使用統一發票,' +
  '行業代號,名稱,行業代號1,名稱1,行業代號2,名稱2,行業代號3,名稱3\r\n' +
  '04-OCT-26,,,,,,,,,,,,,,,\r\n';

function convertDigitsToFullWidth(text) {
  return text.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
}

export function formatRegistryRow({ address, sellerId, headquartersId = '', legalName, industryCode }) {
  const identity = `"${convertDigitsToFullWidth(address)}",${sellerId},${headquartersId},"${legalName}"`;
  return `${identity},1000000,1040413,本國公司設立之分公司,Y,${industryCode},其他綜合商品零售,,,,,,\r\n`;
}
