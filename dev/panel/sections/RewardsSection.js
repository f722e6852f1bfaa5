import { useDispatch, useSelector } from 'react-redux';
import { NEW_PET } from '../../../domain/rewards/pet.js';
import { requestData } from '../../../store/api.js';
import { refreshRewards } from '../../../store/rewards/thunks.js';
import { selectUser } from '../../../store/session/slice.js';
import { PanelAction, PanelSection } from '../PanelControls.js';

const HUNGRY_AFTER_MS = 4 * 24 * 60 * 60 * 1000;

export function RewardsSection() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  if (!user) return null;

  async function postDevRoute(url, data = {}) {
    await dispatch(requestData({ method: 'POST', url, data }));
    await dispatch(refreshRewards());
  }

  return (
    <PanelSection title="Rewards">
      <PanelAction label="Add 500 coins" onPress={() => postDevRoute('/dev/coins', { amount: 500 })} />
      <PanelAction label="Set balance to 50" onPress={() => postDevRoute('/dev/coins', { amount: 50 - user.coins })} />
      <PanelAction label="Reset pet" onPress={() => postDevRoute('/dev/pet', NEW_PET)} />
      <PanelAction
        label="Make pet hungry"
        onPress={() => postDevRoute('/dev/pet', { lastFedAt: new Date(Date.now() - HUNGRY_AFTER_MS).toISOString() })}
      />
      <PanelAction label="Ship orders" onPress={() => postDevRoute('/dev/ship-orders')} />
    </PanelSection>
  );
}
