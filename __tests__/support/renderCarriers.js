import { screen } from '@testing-library/react-native';
import { FAKE_VERIFY_CODE } from '../../dev/demo/verifyCode.js';
import { getVerifyCodeKey } from '../../services/secureKeys.js';
import { registerCarrierSession } from './carrierFixtures.js';
import { renderApp } from './renderApp.js';

/** @param deviceVerifyCode The secure store's copy of the verification code, or null for none. */
export async function renderCarriers(server, { carriers = [], deviceVerifyCode = FAKE_VERIFY_CODE } = {}) {
  const session = await registerCarrierSession(server, { carriers });
  const app = await renderApp({ route: '/carriers', server, session });
  if (deviceVerifyCode) await app.secureStore.setItem(getVerifyCodeKey(session.user.id), deviceVerifyCode);
  await screen.findByRole('button', { name: 'Refresh', disabled: false });
  return { ...app, session };
}
