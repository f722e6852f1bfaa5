import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { MemberGate } from '../../components/MemberGate.js';
import { QueryContent } from '../../components/QueryContent.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Skeleton } from '../../components/Skeleton.js';
import { useMobileBarcode } from '../../hooks/useMobileBarcode.js';
import { useToast } from '../../hooks/useToast.js';
import { requestImport } from '../../store/carrier/thunks.js';
import { syncNow } from '../../store/sync/thunks.js';
import { CardCarousel } from '../cards/CardCarousel.js';
import { BarcodeLinks } from './BarcodeLinks.js';
import { BarcodeMenu } from './BarcodeMenu.js';
import { BarcodeSetup } from './BarcodeSetup.js';
import { LoveCodeCard } from './LoveCodeCard.js';
import { MobileBarcodeCard } from './MobileBarcodeCard.js';
import { BARCODE_MODES, useBarcodeMode } from './useBarcodeMode.js';

function MemberBarcodeScreen() {
  const { t } = useTranslation('barcode');
  const dispatch = useDispatch();
  const { showError } = useToast();
  const query = useMobileBarcode();
  const [mode, setMode] = useBarcodeMode();

  async function refreshScreen() {
    await Promise.all([query.refetch(), dispatch(syncNow())]);
    await dispatch(requestImport()).catch(showError);
  }

  function importInvoices() {
    // Only the mobile barcode's card shows the progress.
    setMode('mobileBarcode');
    refreshScreen();
  }

  return (
    <Screen
      isTab
      title={t('common:tabs.barcode')}
      actions={query.data && <BarcodeMenu mobileBarcode={query.data} onImport={importInvoices} />}
      onRefresh={refreshScreen}
    >
      <SegmentedControl
        options={BARCODE_MODES.map((value) => ({ value, label: t(value) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'loveCode' ? (
        <LoveCodeCard />
      ) : (
        <QueryContent query={query} skeleton={<Skeleton cardHeight={272} rowCount={0} />}>
          {(mobileBarcode) => (mobileBarcode ? <MobileBarcodeCard mobileBarcode={mobileBarcode} /> : <BarcodeSetup />)}
        </QueryContent>
      )}
      <CardCarousel />
      <BarcodeLinks />
    </Screen>
  );
}

export function BarcodeScreen() {
  const { t } = useTranslation('barcode');
  return (
    <MemberGate
      isTab
      isUsableOffline
      title={t('common:tabs.barcode')}
      intro={{ illustration: { subject: 'card' }, title: t('guest.title'), message: t('guest.message') }}
      benefits={[
        { icon: 'barcode-outline', tone: 'accent', title: t('guest.barcode') },
        { icon: 'cloud-download-outline', tone: 'green', title: t('guest.import') },
        { icon: 'heart-outline', tone: 'pink', title: t('guest.cards') },
      ]}
    >
      <MemberBarcodeScreen />
    </MemberGate>
  );
}
