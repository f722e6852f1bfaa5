import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SortableList } from '../../components/SortableList.js';
import { useToast } from '../../hooks/useToast.js';
import {
  useRemoveCarrierMutation,
  useReorderCarriersMutation,
  useRestoreCarrierMutation,
} from '../../store/carrier/api.js';
import { selectIsOnline } from '../../store/network.js';
import { CarrierRow } from './CarrierRow.js';
import { CarrierSheet } from './CarrierSheet.js';
import { LinkOverlays } from './LinkOverlays.js';
import { useLinkFlow } from './useLinkFlow.js';

export function CarrierList({ carriers, barcode, header, footer }) {
  const { t } = useTranslation('carriers');
  const { showError, showUndo } = useToast();
  const isOnline = useSelector(selectIsOnline);
  const [reorderCarriers] = useReorderCarriersMutation();
  const [removeCarrier] = useRemoveCarrierMutation();
  const [restoreCarrier] = useRestoreCarrierMutation();
  const flow = useLinkFlow();
  const [selectedId, setSelectedId] = useState(null);
  const selectedCarrier = carriers.find(({ id }) => id === selectedId);

  function saveOrder(reorderedCarriers) {
    const ids = reorderedCarriers.map(({ id }) => id);
    reorderCarriers(ids).unwrap().catch(showError);
  }

  function retryLink(carrier) {
    return flow.startLink(carrier).catch(showError);
  }

  async function deleteCarrier({ id, status }) {
    const message = status === 'linked' ? t('deletedLinked') : t('deleted');
    const { error } = await removeCarrier(id);
    if (error) showError(error);
    else showUndo(message, () => restoreCarrier(id).unwrap().catch(showError));
  }

  return (
    <>
      <SortableList
        data={carriers}
        isDisabled={!isOnline}
        header={header}
        footer={footer}
        onReorder={saveOrder}
        renderRow={(carrier, { rowProps }) => (
          <CarrierRow
            carrier={carrier}
            isBusy={carrier.id === flow.busyCarrierId}
            onPress={() => setSelectedId(carrier.id)}
            {...rowProps}
          />
        )}
      />
      {selectedCarrier && (
        <CarrierSheet
          carrier={selectedCarrier}
          onRetry={retryLink}
          onConfirm={({ id }) => flow.confirmLink(id)}
          onDelete={deleteCarrier}
          onClose={() => setSelectedId(null)}
        />
      )}
      <LinkOverlays flow={flow} barcode={barcode} onVerified={retryLink} onCancel={flow.cancelLink} />
    </>
  );
}
