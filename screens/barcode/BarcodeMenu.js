import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { FormSheet, useSheetDiscardGuard } from '../../components/FormSheet.js';
import { IconButton } from '../../components/IconButton.js';
import { MenuSheet } from '../../components/MenuSheet.js';
import { useToast } from '../../hooks/useToast.js';
import { removeMobileBarcode, removeVerifyCode } from '../../store/carrier/thunks.js';
import { selectIsOnline } from '../../store/network.js';
import { BarcodeForm } from './BarcodeForm.js';
import { useBarcodeForm } from './useBarcodeForm.js';

const THUNKS_BY_DIALOG = { stopImport: removeVerifyCode, remove: removeMobileBarcode };

function ChangeBarcodeForm({ initialCode, onSaved }) {
  const form = useBarcodeForm({ initialCode, onSaved });
  useSheetDiscardGuard(form.control);
  return <BarcodeForm form={form} />;
}

export function BarcodeMenu({ mobileBarcode, onImport }) {
  const { t } = useTranslation('barcode');
  const dispatch = useDispatch();
  const { showError } = useToast();
  const isOnline = useSelector(selectIsOnline);
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  const importActions = [
    { icon: 'cloud-download-outline', label: t('menu.importNow'), onPress: onImport },
    { icon: 'pause-circle-outline', label: t('menu.stopImport'), onPress: () => setOverlay('stopImport') },
  ];
  const actions = [
    ...(mobileBarcode.verifyCodeStored ? importActions : []),
    { icon: 'create-outline', label: t('menu.change'), onPress: () => setOverlay('form') },
    { icon: 'trash-outline', label: t('menu.remove'), isDestructive: true, onPress: () => setOverlay('remove') },
  ];

  function runRemoval(createThunk) {
    closeOverlay();
    dispatch(createThunk()).catch(showError);
  }

  return (
    <>
      <IconButton
        variant="outlined"
        icon="ellipsis-horizontal"
        label={t('common:more')}
        onPress={() => setOverlay('menu')}
      />
      <MenuSheet
        isVisible={overlay === 'menu'}
        title={isOnline ? t('mobileBarcode') : t('common:offline.title')}
        actions={actions.map((action) => ({ ...action, isDisabled: !isOnline }))}
        onClose={closeOverlay}
      />
      <FormSheet isVisible={overlay === 'form'} title={t('menu.change')} onClose={closeOverlay}>
        <ChangeBarcodeForm initialCode={mobileBarcode.code} onSaved={closeOverlay} />
      </FormSheet>
      {Object.entries(THUNKS_BY_DIALOG).map(([name, createThunk]) => (
        <ConfirmDialog
          key={name}
          isVisible={overlay === name}
          title={t(`confirm.${name}.title`)}
          message={t(`confirm.${name}.message`)}
          confirmLabel={t(`confirm.${name}.action`)}
          onConfirm={() => runRemoval(createThunk)}
          onCancel={closeOverlay}
        />
      ))}
    </>
  );
}
