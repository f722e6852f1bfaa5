// The Ministry's pages for registration, carrier linking and the prize account. Their layout is invented.
import { createHash, randomBytes } from 'node:crypto';
import { escape } from 'es-toolkit';
import { FAKE_VERIFY_CODE } from '../../demo/verifyCode.js';
import { FAKE_APP_ID } from '../credentials.js';
import { renderForm, renderInput, renderPage, renderSelect } from '../hostedPages/html.js';

const CARD_TYPE_NAMES = {
  '1K0001': '悠遊卡 EasyCard',
  '1H0001': '一卡通 iPASS',
  '2G0001': 'icash',
  EK0002: '信用卡 Credit card',
  EJ0030: '中華電信 Chunghwa',
  EJ0115: '遠傳電信 FarEasTone',
  EJ0118: '台灣大哥大 Taiwan Mobile',
  EE0001: '台灣自來水 Taiwan Water',
  ED0003: '台灣電力 Taipower',
  EJ0120: '會員載具 Shop account',
  '5G0001': '跨境電商 E-mail',
};
// The hidden ID of these cards differs from their printed number.
const OPAQUE_ID_CARD_TYPES = ['1K0001', '1H0001', '2G0001', 'EK0002'];

function registerBarcode() {
  const barcode = `/${randomBytes(4).toString('hex').slice(1).toUpperCase()}`;
  return `手機條碼 Mobile barcode: ${barcode}, 驗證碼 verification code: ${FAKE_VERIFY_CODE}`;
}

function linkCarrier({ cardNo, carrierType, carrierNumber, carrierName }, api) {
  const isOpaque = OPAQUE_ID_CARD_TYPES.includes(carrierType);
  const hiddenId = isOpaque
    ? String(createHash('sha256').update(carrierNumber).digest().readUInt32LE())
    : carrierNumber;
  const { carriers } = api.getAccount(cardNo);
  if (carriers.some((carrier) => carrier.hiddenId === hiddenId)) return '此載具已歸戶 This carrier is already linked';
  carriers.push({ cardType: carrierType, hiddenId, name: carrierName });
  return '歸戶成功 Link complete';
}

const PAGES = {
  generalCarrierRegBlank: {
    title: '申請手機條碼 Registration',
    controls: [renderInput('phone', '手機號碼 Phone'), renderInput('email', '電子信箱 E-mail')],
    submit: registerBarcode,
  },
  carrierLinkBlank: {
    title: '載具歸戶 Carrier link',
    needsBarcode: true,
    controls: [
      renderSelect('carrierType', '載具類別 Type', CARD_TYPE_NAMES),
      renderInput('carrierNumber', '卡號或帳號 Number'),
      renderInput('carrierName', '載具名稱 Name'),
    ],
    submit: linkCarrier,
  },
  carrierBankAccBlank: {
    title: '領獎設定 Bank account',
    controls: [renderInput('bankCode', '銀行代碼 Bank code'), renderInput('accountNumber', '帳號 Account number')],
    submit: () => '設定完成 Account saved',
  },
};

export default async function registerHostedPages(platform) {
  for (const [name, { title, needsBarcode, controls, submit }] of Object.entries(PAGES)) {
    platform.post(`/PB2CAPIVAN/APIService/${name}`, async ({ body: parameters }, reply) => {
      const { api } = platform.controls;
      if (parameters.appID !== FAKE_APP_ID) return { code: 998, msg: 'appID 不符合規定' };
      if (!parameters.uuid || (needsBarcode && parameters.cardCode !== '3J0002')) return { code: 903, msg: '參數錯誤' };
      if (needsBarcode && api.getAccount(parameters.cardNo).verifyCode !== parameters.verifyCode) {
        return { code: 919, msg: '參數驗證碼錯誤' };
      }
      const content = parameters.isSubmitted
        ? `<p>${escape(submit(parameters, api))}</p>`
        : renderForm(parameters, controls);
      return reply.type('text/html;charset=UTF-8').send(renderPage(title, content));
    });
  }
}
