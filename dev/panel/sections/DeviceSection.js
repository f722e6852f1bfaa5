import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useToday } from '../../../hooks/useToday.js';
import { importInvoices } from '../../../store/invoices/thunks.js';
import { selectIsOnline } from '../../../store/network.js';
import { buildDemoInvoices } from '../../demo/invoices.js';
import { PanelAction, PanelSection } from '../PanelControls.js';

function resetApp() {
  window.localStorage.clear();
  window.location.assign('/');
}

export function DeviceSection() {
  const dispatch = useDispatch();
  const { network, appState } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const today = useToday();

  function reopenApp() {
    appState.setIsActive(false);
    appState.setIsActive(true);
  }

  return (
    <PanelSection title="Device">
      <PanelAction label="Load demo invoices" onPress={() => dispatch(importInvoices(buildDemoInvoices(today)))} />
      <PanelAction
        label={isOnline ? 'Go offline' : 'Go online'}
        isSelected={!isOnline}
        onPress={() => network.setIsOnline(!isOnline)}
      />
      <PanelAction label="Background and foreground" onPress={reopenApp} />
      <PanelAction label="Reset" onPress={resetApp} />
    </PanelSection>
  );
}
