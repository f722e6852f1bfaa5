import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog.js';

/** A `ConfirmDialog` that asks whether to discard unsaved input. */
export function DiscardDialog(props) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      {...props}
    />
  );
}
