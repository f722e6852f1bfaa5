import { useDispatch } from 'react-redux';
import { Text } from '../../../components/Text.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { requestData } from '../../../store/api.js';
import { carrierApi } from '../../../store/carrier/api.js';
import { requestImport } from '../../../store/carrier/thunks.js';
import { FAKE_VERIFY_CODE } from '../../demo/verifyCode.js';
import { PanelAction, PanelSection } from '../PanelControls.js';

const CHANGED_VERIFY_CODE = 'Changed#2026';
// One more than the client's retries.
const OUTAGE_REQUEST_COUNT = 3;
const WATER_BILL = {
  headings: ['台灣自來水', '水費繳費憑證'],
  details: ['載具類別・載具號碼・檢核碼'],
  barcodes: ['EE0001', '11512BB20481024', 'A7K3Q9'].map((text) => ({ type: 'code39', text })),
};

export function CarrierSection() {
  const dispatch = useDispatch();
  const { appState, camera, nfc } = useServices();

  async function postAndImport(url, data) {
    await dispatch(requestData({ method: 'POST', url, data }));
    await dispatch(requestImport());
  }

  async function linkElsewhere() {
    const carriers = [{ cardType: '1H0001', hiddenId: String(Date.now()), name: '一卡通' }];
    await dispatch(requestData({ method: 'POST', url: '/dev/platform-account', data: { carriers } }));
    await dispatch(carrierApi.endpoints.refreshCarriers.initiate()).unwrap();
  }

  function setNfcStatus(status) {
    nfc.setStatus(status);
    appState.setIsActive(true);
  }

  return (
    <PanelSection title="Carrier">
      <Text variant="caption" color="secondary" selectable style={{ width: '100%' }}>
        The fake platform accepts any barcode with the verification code {FAKE_VERIFY_CODE}
      </Text>
      <PanelAction
        label="Import 3 cloud invoices"
        onPress={() => postAndImport('/dev/platform-account', { sampleInvoiceCount: 3 })}
      />
      <PanelAction label="Link a card elsewhere" onPress={linkElsewhere} />
      <PanelAction
        label={`Change code to ${CHANGED_VERIFY_CODE}`}
        onPress={() => postAndImport('/dev/platform-account', { verifyCode: CHANGED_VERIFY_CODE })}
      />
      <PanelAction
        label="Fail an import"
        onPress={() => postAndImport('/dev/platform-faults', { fault: 'http502', count: OUTAGE_REQUEST_COUNT })}
      />
      <PanelAction label="Show a bill’s carrier" onPress={() => camera.showScene(WATER_BILL)} />
      <PanelAction label="Tap an NFC card" onPress={() => nfc.emitTag('2A83155E')} />
      <PanelAction label="NFC on" onPress={() => setNfcStatus('ready')} />
      <PanelAction label="NFC off" onPress={() => setNfcStatus('off')} />
      <PanelAction label="No NFC" onPress={() => setNfcStatus('unsupported')} />
    </PanelSection>
  );
}
