import { getTaipeiDate } from '../../../domain/dates.js';
import { getLastDrawnPeriodId, getPeriodMonthKeys } from '../../../domain/periods.js';
import { SAMPLE_LOVE_CODES } from '../loveCodes.js';
import { buildSampleCloudNumbers } from '../sampleCloudPrizes.js';
import { HOME_SELLERS } from '../sellers.js';

function buildCloudWinner(periodId) {
  const { sellerId, name, category, districtCode, items } = HOME_SELLERS[0];
  const [{ name: itemName, unitPrice }] = items;
  return {
    number: buildSampleCloudNumbers(periodId, 'cloud500')[0],
    date: `${getPeriodMonthKeys(periodId)[1]}-18`,
    source: 'carrier',
    carrierName: '手機條碼',
    sellerId,
    storeName: name,
    category,
    districtCode,
    amount: unitPrice,
    items: [{ name: itemName, qty: 1, unitPrice, amount: unitPrice }],
  };
}

export default async function seedPrizes({ app, user, api }) {
  const periodId = getLastDrawnPeriodId(getTaipeiDate(Date.now()));
  const { code, orgName } = SAMPLE_LOVE_CODES[4];
  await api.post('/sync', {
    invoices: [buildCloudWinner(periodId)],
    preferences: [{ id: 'defaultLoveCode', value: { code, orgName }, updatedAt: new Date().toISOString() }],
  });
  // A long-standing member's older invoices were compared while the lists of their periods were online.
  await app.db.query(
    "update invoices set is_cloud_checked = true where user_id = $1 and source = 'carrier' and period_id < $2",
    [user.id, periodId],
  );
  await api.put('/prize-account', { bankCode: '700', accountNumber: '00000000004821' });
  await api.patch('/prize-account', { status: 'active' });
}
