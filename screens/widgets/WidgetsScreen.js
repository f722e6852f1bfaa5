import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Banner } from '../../components/Banner.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { MemberGate } from '../../components/MemberGate.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { useWidgetContents } from '../../hooks/useWidgetContents.js';
import { WidgetCardPicker } from './WidgetCardPicker.js';
import { WidgetPreview } from './WidgetPreview.js';

const STEPS_KEY = Platform.select({ android: 'steps.android', default: 'steps.ios' });
const PREVIEW_HEIGHT = 152;

function WidgetGuide() {
  const { t } = useTranslation('widgets');
  const { contents, barcodeQuery } = useWidgetContents();
  const retryAction = { label: t('common:retry'), onPress: () => barcodeQuery.refetch() };

  return (
    <Screen title={t('title')}>
      <Text variant="paragraph" color="secondary" align="center">
        {t('intro.message')}
      </Text>
      {barcodeQuery.isLoading && <Skeleton cardHeight={PREVIEW_HEIGHT} rowCount={0} />}
      {barcodeQuery.isError && <Banner tone="orange" message={t('barcodeUnavailable')} action={retryAction} />}
      {barcodeQuery.data !== undefined && <WidgetPreview widgetName="MobileBarcode" content={contents.MobileBarcode} />}
      <WidgetPreview widgetName="MemberCard" content={contents.MemberCard} />
      <WidgetCardPicker />
      <SectionHeader title={t('steps.title')} />
      <ListGroup>
        {t(STEPS_KEY, { returnObjects: true }).map((step, index) => (
          <ListRow
            key={step}
            leading={<Badge tone="accent" label={String(index + 1)} style={styles.stepNumber} />}
            title={step}
          />
        ))}
      </ListGroup>
      <Banner icon="sunny-outline" message={t('brightnessTip')} />
    </Screen>
  );
}

export function WidgetsScreen() {
  const { t } = useTranslation('widgets');
  const intro = {
    illustration: { subject: 'card', icon: 'apps' },
    title: t('intro.title'),
    message: t('intro.message'),
  };
  const benefits = [
    { icon: 'barcode-outline', tone: 'blue', title: t('intro.barcode') },
    { icon: 'card-outline', tone: 'green', title: t('intro.card') },
    { icon: 'sunny-outline', tone: 'orange', title: t('intro.brightness') },
  ];
  return (
    <MemberGate title={t('title')} intro={intro} benefits={benefits} isUsableOffline>
      <WidgetGuide />
    </MemberGate>
  );
}

const styles = StyleSheet.create({
  stepNumber: { justifyContent: 'center', minWidth: 26 },
});
