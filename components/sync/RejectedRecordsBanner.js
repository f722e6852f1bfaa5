import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useToast } from '../../hooks/useToast.js';
import { selectSyncState } from '../../store/sync/slice.js';
import { readRejectedRecords, retryRejectedRecords } from '../../store/sync/thunks.js';
import { Banner } from '../Banner.js';
import { BottomSheet } from '../BottomSheet.js';
import { Button } from '../Button.js';
import { ListGroup } from '../ListGroup.js';
import { ListRow } from '../ListRow.js';
import { Text } from '../Text.js';

const MAX_LISTED_COUNT = 20;
const ICONS_BY_KIND = {
  invoices: 'receipt-outline',
  sellerPreferences: 'storefront-outline',
  preferences: 'options-outline',
  memberCards: 'card-outline',
};

function RejectedRecordRow({ kind, record }) {
  const { t } = useTranslation('sync');
  const { formatInvoiceNumber } = useFormatters();
  const title = kind === 'invoices' ? formatInvoiceNumber(record.number) : t(`rejected.kinds.${kind}`);
  return <ListRow icon={ICONS_BY_KIND[kind]} tone="orange" title={title} subtitle={record.storeName} lineCount={1} />;
}

/** Reports the records that the server has refused, and lists them in a sheet. */
export function RejectedRecordsBanner() {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const toast = useToast();
  const rejectedCount = useSelector((state) => selectSyncState(state).rejectedCount);
  const [listedRecords, setListedRecords] = useState(null);
  if (rejectedCount === 0) return null;

  function openSheet() {
    dispatch(readRejectedRecords()).then(
      (records) => setListedRecords(records.slice(0, MAX_LISTED_COUNT)),
      toast.showError,
    );
  }

  function sendAgain() {
    setListedRecords(null);
    dispatch(retryRejectedRecords()).catch(toast.showError);
  }

  return (
    <>
      <Banner
        tone="orange"
        icon="warning-outline"
        message={t('rejected.banner', { count: rejectedCount })}
        action={{ label: t('rejected.view'), onPress: openSheet }}
      />
      <BottomSheet
        isVisible={listedRecords !== null}
        title={t('rejected.title')}
        onClose={() => setListedRecords(null)}
      >
        <Text variant="paragraph" color="secondary">
          {t('rejected.explanation')}
        </Text>
        <ListGroup>
          {listedRecords?.map(({ kind, record }) => (
            <RejectedRecordRow key={`${kind}/${record.id}`} kind={kind} record={record} />
          ))}
          {rejectedCount > MAX_LISTED_COUNT && (
            <ListRow title={t('rejected.more', { moreCount: rejectedCount - MAX_LISTED_COUNT })} />
          )}
        </ListGroup>
        <Button label={t('rejected.sendAgain')} onPress={sendAgain} />
      </BottomSheet>
    </>
  );
}
