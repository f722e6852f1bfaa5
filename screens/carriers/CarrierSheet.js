import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/FormField.js';
import { FormSheet, useSheetDiscardGuard } from '../../components/FormSheet.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { carrierRenameSchema } from '../../domain/carrier/carrierSchema.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useRenameCarrierMutation } from '../../store/carrier/api.js';
import { selectIsOnline } from '../../store/network.js';

function RenameForm({ carrier, onSaved }) {
  const { t } = useTranslation('carriers');
  const [renameCarrier] = useRenameCarrierMutation();
  const { control, submit, isSubmitting } = useSchemaForm({
    schema: carrierRenameSchema,
    defaultValues: { label: carrier.label },
    async onSubmit({ label }) {
      await renameCarrier({ id: carrier.id, label }).unwrap();
      onSaved();
    },
  });
  useSheetDiscardGuard(control);

  return (
    <>
      <FormField
        control={control}
        name="label"
        label={t('fields.label')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button label={t('common:save')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}

/** The actions on one carrier. Each callback receives the carrier after the sheet has closed. */
export function CarrierSheet({ carrier, onRetry, onConfirm, onDelete, onClose }) {
  const { t } = useTranslation('carriers');
  const isOnline = useSelector(selectIsOnline);
  const [isRenaming, setIsRenaming] = useState(false);
  const { status, failureReason } = carrier;
  const rowProps = { hasChevron: false, isDisabled: !isOnline };

  function runAction(onAction) {
    onClose();
    onAction(carrier);
  }

  if (isRenaming) {
    return (
      <FormSheet isVisible title={t('menu.rename')} onClose={onClose}>
        <RenameForm carrier={carrier} onSaved={onClose} />
      </FormSheet>
    );
  }
  return (
    <BottomSheet isVisible title={carrier.label} onClose={onClose}>
      <OfflineBanner />
      {failureReason && (
        <Banner tone="red" icon="alert-circle-outline" message={t(`failureDetails.${failureReason}`)} />
      )}
      <ListGroup>
        {status !== 'linked' && (
          <ListRow
            {...rowProps}
            icon="link-outline"
            title={status === 'failed' ? t('common:retry') : t('menu.continue')}
            onPress={() => runAction(onRetry)}
          />
        )}
        {status !== 'linked' && (
          <ListRow {...rowProps} icon="refresh-outline" title={t('menu.check')} onPress={() => runAction(onConfirm)} />
        )}
        <ListRow {...rowProps} icon="create-outline" title={t('menu.rename')} onPress={() => setIsRenaming(true)} />
        <ListRow
          {...rowProps}
          isDestructive
          icon="trash-outline"
          title={t('common:delete')}
          subtitle={status === 'linked' && t('menu.deleteHint')}
          onPress={() => runAction(onDelete)}
        />
      </ListGroup>
    </BottomSheet>
  );
}
