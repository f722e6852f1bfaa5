/** One card of each symbology, from fictional stores. */
export const SAMPLE_CARDS = [
  { id: 'supermarket', storeName: '好鄰超市', cardNumber: '2901234567896', symbology: 'ean13', color: 'green' },
  { id: 'cafe', storeName: '晨光咖啡', cardNumber: '8800123456789012', symbology: 'code128', color: 'brown' },
  { id: 'pharmacy', storeName: '大安藥局', cardNumber: 'DA00482913', symbology: 'code39', color: 'teal' },
  { id: 'bakery', storeName: '日日烘焙坊', cardNumber: '日日會員:20481', symbology: 'qr', color: 'pink' },
].map((card, sortOrder) => ({ ...card, sortOrder }));
