// The credentials that the fake platform accepts.
export const FAKE_APP_ID = 'DEV_APP_ID';
export const FAKE_API_KEY = 'dev-api-key';
export const FAKE_BILL_GATEWAY_KEY = 'dev-bill-gateway-key';
