import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { BottomSheet } from '../../components/BottomSheet.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { ListGroup } from '../../components/ListGroup.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { QueryContent } from '../../components/QueryContent.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { useToast } from '../../hooks/useToast.js';
import { carrierApi, useRefreshCarriersMutation } from '../../store/carrier/api.js';
import { selectIsOnline } from '../../store/network.js';
import { ImportNotice } from '../barcode/ImportNotice.js';
import { useIsPlatformAvailable } from '../barcode/useIsPlatformAvailable.js';
import { PrizeAccountRow } from '../prizeAccount/PrizeAccountRow.js';
import { CarrierGate } from './CarrierGate.js';
import { CarrierList } from './CarrierList.js';
import { LinkMethodList } from './LinkMethodList.js';

const NO_CARRIERS = [];

function ListHeader({ query, mobileBarcode }) {
  const { t } = useTranslation('carriers');
  return (
    <>
      <OfflineBanner message={t('offline')} />
      <ImportNotice mobileBarcode={mobileBarcode} />
      <QueryContent query={query}>
        {(carriers) =>
          carriers.length > 0 ? (
            <SectionHeader title={t('linkedTo', { code: mobileBarcode.code })} />
          ) : (
            <EmptyState
              illustration={{ subject: 'card', icon: 'link' }}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          )
        }
      </QueryContent>
    </>
  );
}

function WinningsSection() {
  const { t } = useTranslation('carriers');
  return (
    <>
      <SectionHeader title={t('winnings')} />
      <ListGroup>
        <PrizeAccountRow />
      </ListGroup>
    </>
  );
}

function LinkButton({ isDisabled }) {
  const { t } = useTranslation('carriers');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openForm(method) {
    setIsSheetVisible(false);
    router.navigate({ pathname: '/carriers/link', params: { kind: method } });
  }

  return (
    <>
      <Button icon="add" label={t('link')} isDisabled={isDisabled} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet isVisible={isSheetVisible} title={t('link')} onClose={() => setIsSheetVisible(false)}>
        <LinkMethodList onSelect={openForm} />
      </BottomSheet>
    </>
  );
}

function Carriers({ mobileBarcode }) {
  const { t } = useTranslation('carriers');
  const { showMessage, showError } = useToast();
  const isOnline = useSelector(selectIsOnline);
  const canLink = useIsPlatformAvailable() && isOnline;
  const canRefresh = canLink && mobileBarcode.verifyCodeStored;
  const query = useCachedQuery(carrierApi.endpoints.getCarriers);
  const [refreshCarriers, { isLoading: isRefreshing }] = useRefreshCarriersMutation();

  // Picks up carriers that were linked elsewhere. After a failure the stored list stays.
  useEffect(() => {
    if (canRefresh) refreshCarriers();
  }, [canRefresh, refreshCarriers]);

  async function refreshWithFeedback() {
    const { error } = await refreshCarriers();
    if (error) showError(error);
    else showMessage(t('refreshed'));
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={
        <IconButton
          icon="refresh"
          label={t('refresh')}
          isDisabled={!canRefresh || isRefreshing}
          onPress={refreshWithFeedback}
        />
      }
      footer={<LinkButton isDisabled={!canLink} />}
    >
      <CarrierList
        carriers={query.data ?? NO_CARRIERS}
        barcode={mobileBarcode.code}
        header={<ListHeader query={query} mobileBarcode={mobileBarcode} />}
        footer={<WinningsSection />}
      />
    </Screen>
  );
}

export function CarriersScreen() {
  const { t } = useTranslation('carriers');
  return <CarrierGate title={t('title')}>{(mobileBarcode) => <Carriers mobileBarcode={mobileBarcode} />}</CarrierGate>;
}
