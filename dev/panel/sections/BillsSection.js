import { randomInt, sample } from 'es-toolkit';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../../contexts/ServicesContext.js';
import { addDays } from '../../../domain/dates.js';
import { useToday } from '../../../hooks/useToday.js';
import { requestData } from '../../../store/api.js';
import { billsApi } from '../../../store/bills/api.js';
import { selectToken } from '../../../store/session/slice.js';
import { buildBillBarcodes } from '../../demo/bills.js';
import { SAMPLE_CARDS } from '../../demo/memberCards.js';
import { PanelAction, PanelSection } from '../PanelControls.js';

const SCENARIO_LABELS = {
  paid: 'Gateway pays',
  failed: 'Gateway declines',
  pending: 'Gateway stays pending',
  noResponse: 'Gateway times out',
};

export function BillsSection() {
  const dispatch = useDispatch();
  const { camera } = useServices();
  const isSignedIn = useSelector(selectToken) !== null;
  const today = useToday();
  const [currentScenario, setCurrentScenario] = useState('paid');
  if (!isSignedIn) return null;

  async function setScenario(scenario) {
    await dispatch(requestData({ method: 'POST', url: '/dev/bill-gateway/scenario', data: { scenario } }));
    setCurrentScenario(scenario);
  }

  async function settlePayments() {
    await dispatch(requestData({ method: 'POST', url: '/dev/bill-gateway/settle', data: { status: 'paid' } }));
    dispatch(billsApi.util.invalidateTags(['Bills']));
  }

  function showBill() {
    const bill = { dueDate: addDays(today, 10), reference: String(randomInt(1e13, 1e14)), amount: 789 };
    const barcodes = buildBillBarcodes(bill).map((text) => ({ type: 'code39', text }));
    camera.showScene({ headings: ['繳費單'], details: [], barcodes });
  }

  function showCard() {
    const { storeName, symbology, cardNumber } = sample(SAMPLE_CARDS);
    camera.showScene({ headings: [storeName], details: [], barcodes: [{ type: symbology, text: cardNumber }] });
  }

  return (
    <PanelSection title="Cards and bills">
      <PanelAction label="Show a card to the camera" onPress={showCard} />
      <PanelAction label="Show payment barcodes to the camera" onPress={showBill} />
      {Object.entries(SCENARIO_LABELS).map(([scenario, label]) => (
        <PanelAction
          key={scenario}
          label={label}
          isSelected={scenario === currentScenario}
          onPress={() => setScenario(scenario)}
        />
      ))}
      <PanelAction label="Settle pending payments" onPress={settlePayments} />
    </PanelSection>
  );
}
