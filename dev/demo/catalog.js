// Invented merchants and goods, added to the production catalog.
import { addDays } from '../../domain/dates.js';
import { readCatalogFile } from '../../server/catalog/loadCatalog.js';

function buildOffers(today) {
  return [
    {
      id: 'second-latte',
      title: { 'zh-TW': '拿鐵第二杯半價', en: 'Second latte half price' },
      description: {
        'zh-TW': '購買任一中杯以上拿鐵，第二杯半價。冰熱皆可，不與其他優惠併用。',
        en: 'Buy any medium or large latte, hot or iced, and get a second at half price. Not valid with other offers.',
      },
      merchantName: { 'zh-TW': '晨光咖啡', en: 'Morning Light Coffee' },
      merchantCategory: 'drinks',
      expiresAt: addDays(today, 23),
      code: 'LATTE50',
    },
    {
      id: 'fresh-food',
      title: { 'zh-TW': '生鮮滿 500 折 50', en: 'NT$50 off fresh food' },
      description: {
        'zh-TW': '蔬果、肉品與乳品單筆滿 500 元現折 50 元，每人限用一次。',
        en: 'Spend NT$500 on produce, meat or dairy in one purchase. One use per person.',
      },
      merchantName: { 'zh-TW': '好鄰超市', en: 'Good Neighbour Market' },
      merchantCategory: 'supermarket',
      expiresAt: addDays(today, 12),
      code: 'FRESH500',
    },
    {
      id: 'free-side-dish',
      title: { 'zh-TW': '線上點餐送小菜', en: 'Free side dish online' },
      description: {
        'zh-TW': '從活動頁線上點任一碗麵，即贈小菜一份，外帶內用皆可。',
        en: 'Order any bowl of noodles from the offer page, to eat in or take away, and choose a free side dish.',
      },
      merchantName: { 'zh-TW': '山海食堂', en: 'Shanhai Diner' },
      merchantCategory: 'restaurant',
      expiresAt: addDays(today, 3),
      url: 'https://diner.example/piaoji',
    },
  ];
}

function buildGoods(today) {
  return [
    {
      id: 'goods-tote',
      name: { 'zh-TW': '小吉帆布袋', en: 'Jiji tote bag' },
      description: { 'zh-TW': '厚磅純棉，裝得下一週的菜。', en: 'Heavy cotton, with room for a week’s groceries.' },
      artwork: 'tote',
      priceCoins: 900,
      totalSupply: 50,
      endsAt: addDays(today, 20),
    },
    {
      id: 'goods-mug',
      name: { 'zh-TW': '好運馬克杯', en: 'Lucky mug' },
      description: { 'zh-TW': '350 毫升陶瓷杯，可微波。', en: 'A 350 ml ceramic mug, safe in the microwave.' },
      artwork: 'mug',
      priceCoins: 600,
      totalSupply: 200,
    },
    {
      id: 'goods-gift-box',
      name: { 'zh-TW': '開運福袋', en: 'Lucky box' },
      description: { 'zh-TW': '只有一份的小吉周邊組合。', en: 'A one-of-a-kind set of Jiji goods.' },
      artwork: 'gift',
      priceCoins: 1500,
      totalSupply: 1,
    },
    {
      id: 'goods-night-light',
      name: { 'zh-TW': '天燈小夜燈', en: 'Lantern night light' },
      description: { 'zh-TW': 'USB 充電的暖光小夜燈。', en: 'A warm little lamp that charges by USB.' },
      artwork: 'lantern',
      priceCoins: 1200,
      totalSupply: 30,
      endsAt: addDays(today, -2),
    },
  ].map((item) => ({ ...item, kind: 'goods' }));
}

export async function buildDemoCatalog(today) {
  const catalog = await readCatalogFile();
  return {
    ...catalog,
    offers: [...catalog.offers, ...buildOffers(today)],
    shopItems: [...catalog.shopItems, ...buildGoods(today)],
  };
}
