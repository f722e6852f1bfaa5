import { useDispatch } from 'react-redux';
import { requestData } from '../../../store/api.js';
import { recheckInvoices } from '../../../store/draws/recheck.js';
import { drawsChanged } from '../../../store/draws/slice.js';
import { syncNow } from '../../../store/sync/thunks.js';
import { PanelAction, PanelSection } from '../PanelControls.js';

export function DrawsSection() {
  const dispatch = useDispatch();

  async function changeDraws(method) {
    const { periods } = await dispatch(requestData({ method, url: '/dev/draws', data: {} }));
    dispatch(drawsChanged(periods));
    await dispatch(recheckInvoices());
    await dispatch(syncNow());
  }

  return (
    <PanelSection title="Draws">
      <PanelAction label="Publish the next draw" onPress={() => changeDraws('POST')} />
      <PanelAction label="Withdraw early draws" onPress={() => changeDraws('DELETE')} />
    </PanelSection>
  );
}
