import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../../contexts/ServicesContext.js';
import { requestData } from '../../../store/api.js';
import { selectToken } from '../../../store/session/slice.js';
import { refreshUser, startSession } from '../../../store/session/thunks.js';
import { PanelAction, PanelSection } from '../PanelControls.js';

// The first sign-in seeds a year of data.
const SEED_TIMEOUT_MS = 120_000;

export function AccountSection() {
  const dispatch = useDispatch();
  const { push } = useServices();
  const isSignedIn = useSelector((state) => selectToken(state) !== null);

  function postRequest(url, config) {
    return dispatch(requestData({ method: 'POST', url, data: {}, ...config }));
  }

  async function signInDemoMember() {
    await dispatch(startSession(await postRequest('/dev/demo-member', { timeout: SEED_TIMEOUT_MS })));
  }

  async function expireSession() {
    await postRequest('/auth/logout');
    await dispatch(refreshUser());
  }

  async function sendPush(type) {
    const { notification } = await postRequest('/dev/notifications', { data: { type } });
    if (notification) await push.emit(notification);
  }

  return (
    <PanelSection title="Account">
      {isSignedIn ? (
        <>
          <PanelAction label="Push a win" onPress={() => sendPush('win')} />
          <PanelAction label="Push a draw update" onPress={() => sendPush('drawUpdate')} />
          <PanelAction label="Push a carrier import" onPress={() => sendPush('carrierImport')} />
          <PanelAction label="Expire the session" onPress={expireSession} />
        </>
      ) : (
        <PanelAction label="Sign in as the demo member" onPress={signInDemoMember} />
      )}
    </PanelSection>
  );
}
