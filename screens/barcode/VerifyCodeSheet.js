import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { FormSheet, useSheetDiscardGuard } from '../../components/FormSheet.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { PORTAL_URL, verifyCodeFormSchema } from '../../domain/carrier/mobileBarcode.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToast } from '../../hooks/useToast.js';
import { saveMobileBarcode } from '../../store/carrier/thunks.js';
import { selectIsOnline } from '../../store/network.js';
import { VerifyCodeField } from './VerifyCodeField.js';

function VerifyCodeForm({ code, onVerified }) {
  const { t } = useTranslation('barcode');
  const dispatch = useDispatch();
  const { linking } = useServices();
  const { showError } = useToast();
  const isOnline = useSelector(selectIsOnline);
  const { control, submit, isSubmitting } = useSchemaForm({
    schema: verifyCodeFormSchema,
    defaultValues: { verifyCode: '' },
    fieldsByErrorCode: { VERIFY_CODE_WRONG: 'verifyCode' },
    async onSubmit({ verifyCode }) {
      await dispatch(saveMobileBarcode({ code, verifyCode }));
      await onVerified();
    },
  });
  useSheetDiscardGuard(control);

  return (
    <>
      <OfflineBanner />
      <VerifyCodeField control={control} label={t('verifyCode.label')} autoFocus onSubmitEditing={submit} />
      <Button label={t('verifyCode.submit')} isLoading={isSubmitting} isDisabled={!isOnline} onPress={submit} />
      <Button
        isCompact
        variant="text"
        label={t('verifyCode.forgot')}
        onPress={() => linking.openUrl(PORTAL_URL).catch(showError)}
      />
    </>
  );
}

/** Asks for the verification code of the barcode `code`, and calls `onVerified` once it is stored. */
export function VerifyCodeSheet({ code, onVerified, ...sheetProps }) {
  const { t } = useTranslation('barcode');
  return (
    <FormSheet title={t('verifyCode.title')} {...sheetProps}>
      <VerifyCodeForm code={code} onVerified={onVerified} />
    </FormSheet>
  );
}
