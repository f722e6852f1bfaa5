import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/FormField.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { CODE_INPUT_PROPS } from '../../constants/keyboard.js';
import { selectIsOnline } from '../../store/network.js';
import { useIsPlatformAvailable } from './useIsPlatformAvailable.js';
import { VerifyCodeField } from './VerifyCodeField.js';

export function BarcodeForm({ form: { control, setFocus, submit, isSubmitting } }) {
  const { t } = useTranslation('barcode');
  const isOnline = useSelector(selectIsOnline);
  const isPlatformAvailable = useIsPlatformAvailable();

  return (
    <>
      <OfflineBanner message={t('setup.offline')} />
      <FormField
        control={control}
        name="code"
        label={t('mobileBarcode')}
        hint={t('setup.codeHint')}
        placeholder="/ABC1234"
        returnKeyType={isPlatformAvailable ? 'next' : 'done'}
        onSubmitEditing={isPlatformAvailable ? () => setFocus('verifyCode') : submit}
        {...CODE_INPUT_PROPS}
      />
      {isPlatformAvailable && (
        <VerifyCodeField control={control} label={t('verifyCode.optionalLabel')} onSubmitEditing={submit} />
      )}
      <Button label={t('common:save')} isLoading={isSubmitting} isDisabled={!isOnline} onPress={submit} />
    </>
  );
}
