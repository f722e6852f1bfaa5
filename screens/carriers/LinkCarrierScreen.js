import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { useIsPlatformAvailable } from '../barcode/useIsPlatformAvailable.js';
import { BillReader } from './BillReader.js';
import { CarrierForm } from './CarrierForm.js';
import { CarrierGate } from './CarrierGate.js';
import { LINK_METHODS, LinkMethodList } from './LinkMethodList.js';
import { NfcReader } from './NfcReader.js';

const READERS_BY_METHOD = { nfc: NfcReader, utility: BillReader };

/** Reads the carrier if `method` has a reader, then shows the form with what was read. */
function LinkSteps({ method, barcode, billId }) {
  const { t } = useTranslation('carriers');
  const [initialValues, setInitialValues] = useState(null);
  const Reader = READERS_BY_METHOD[method];

  if (Reader && !initialValues) {
    return (
      <Screen
        title={t(`methods.${method}.title`)}
        footer={<Button variant="secondary" label={t('typeInstead')} onPress={() => setInitialValues({})} />}
      >
        <OfflineBanner message={t('offline')} />
        <Reader onRead={setInitialValues} />
      </Screen>
    );
  }
  const kind = method === 'nfc' ? 'transitCard' : method;
  return <CarrierForm kind={kind} initialValues={initialValues ?? {}} barcode={barcode} billId={billId} />;
}

function LinkUnavailable() {
  const { t } = useTranslation('carriers');
  return (
    <Screen title={t('link')}>
      <EmptyState
        illustration={{ subject: 'card', icon: 'unlink', tone: 'orange' }}
        title={t('unavailable.title')}
        message={t('unavailable.message')}
        action={{ label: t('barcode:notice.importFile'), onPress: () => router.replace('/import') }}
      />
    </Screen>
  );
}

/** The parameter `kind` is one of `LINK_METHODS`. `billId` is a paid bill that the server marks once it is linked. */
export function LinkCarrierScreen() {
  const { t } = useTranslation('carriers');
  const { kind: method, billId } = useLocalSearchParams();
  const isPlatformAvailable = useIsPlatformAvailable();
  if (!isPlatformAvailable) return <LinkUnavailable />;

  return (
    <CarrierGate title={t('link')}>
      {({ code }) =>
        LINK_METHODS.includes(method) ? (
          <LinkSteps key={method} method={method} barcode={code} billId={billId} />
        ) : (
          <Screen title={t('link')}>
            <LinkMethodList onSelect={(kind) => router.setParams({ kind })} />
          </Screen>
        )
      }
    </CarrierGate>
  );
}
