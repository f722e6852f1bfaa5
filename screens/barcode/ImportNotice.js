import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { useIsPlatformAvailable } from './useIsPlatformAvailable.js';
import { VerifyCodeSheet } from './VerifyCodeSheet.js';

/** Says why cloud invoices are not arriving, and what to do about it. Renders nothing while imports work. */
export function ImportNotice({ mobileBarcode }) {
  const { t } = useTranslation('barcode');
  const isPlatformAvailable = useIsPlatformAvailable();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const enterCodeAction = { label: t('notice.enterCode'), onPress: () => setIsSheetVisible(true) };
  const reason = isPlatformAvailable ? mobileBarcode.importStatus : 'unavailable';
  const bannerProps = {
    unavailable: { action: { label: t('notice.importFile'), onPress: () => router.navigate('/import') } },
    off: { icon: 'cloud-download-outline', action: enterCodeAction },
    rejected: { tone: 'red', icon: 'key-outline', action: enterCodeAction },
    failed: { tone: 'orange', icon: 'time-outline' },
  }[reason];

  return (
    <>
      {bannerProps && <Banner message={t(`notice.${reason}`)} {...bannerProps} />}
      <VerifyCodeSheet
        isVisible={isSheetVisible}
        code={mobileBarcode.code}
        onVerified={() => setIsSheetVisible(false)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
