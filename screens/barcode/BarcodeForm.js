import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/FormField.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { barcodeSetupSchema } from '../../domain/carrier/mobileBarcode.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { saveMobileBarcode } from '../../store/carrier/thunks.js';
import { selectIsOnline } from '../../store/network.js';
import { useIsPlatformAvailable } from './useIsPlatformAvailable.js';
import { VerifyCodeField } from './VerifyCodeField.js';

// Each shows a Latin keyboard in place of a Chinese input method.
const LATIN_KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable', android: 'visible-password' });

export function BarcodeForm({ initialCode = '', onSaved }) {
  const { t } = useTranslation('barcode');
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isPlatformAvailable = useIsPlatformAvailable();
  const { control, submit, isSubmitting } = useSchemaForm({
    schema: barcodeSetupSchema,
    defaultValues: { code: initialCode, verifyCode: '' },
    fieldsByErrorCode: { MOBILE_BARCODE_NOT_FOUND: 'code', VERIFY_CODE_WRONG: 'verifyCode' },
    async onSubmit(values) {
      await dispatch(saveMobileBarcode(values));
      onSaved?.();
    },
  });

  return (
    <>
      <OfflineBanner message={t('setup.offline')} />
      <FormField
        control={control}
        name="code"
        label={t('mobileBarcode')}
        hint={t('setup.codeHint')}
        placeholder="/ABC1234"
        isMonospace
        autoCapitalize="characters"
        keyboardType={LATIN_KEYBOARD_TYPE}
      />
      {isPlatformAvailable && (
        <VerifyCodeField control={control} label={t('verifyCode.optionalLabel')} onSubmitEditing={submit} />
      )}
      <Button label={t('common:save')} isLoading={isSubmitting} isDisabled={!isOnline} onPress={submit} />
    </>
  );
}
