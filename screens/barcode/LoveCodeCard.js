import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { FIXED_COLORS, LIGHT_TONES } from '../../constants/colors.js';
import { SPACING } from '../../constants/layout.js';
import { useDefaultLoveCode } from '../loveCodes/useDefaultLoveCode.js';
import { CheckoutCard } from './CheckoutCard.js';

// The same in every theme, so that the card is never mistaken for the mobile barcode's.
const BACKGROUND_COLOR = LIGHT_TONES.red.text;

function openLoveCodes() {
  router.navigate('/love-codes');
}

export function LoveCodeCard() {
  const { t } = useTranslation('barcode');
  const [loveCode] = useDefaultLoveCode();

  if (!loveCode) {
    return (
      <Card>
        <CardHeading icon="heart-outline" tone="red" title={t('donation.emptyTitle')} titleVariant="title" />
        <Text variant="paragraph" color="secondary">
          {t('donation.emptyMessage')}
        </Text>
        <Button label={t('donation.choose')} onPress={openLoveCodes} />
      </Card>
    );
  }
  return (
    <CheckoutCard
      code={loveCode.code}
      icon="heart"
      title={t('donation.title')}
      backgroundColor={BACKGROUND_COLOR}
      color={FIXED_COLORS.white}
    >
      <Text variant="section" color={FIXED_COLORS.white} style={styles.name}>
        {loveCode.orgName ?? t('loveCodes:unlisted.notice')}
      </Text>
      <Touchable aria-label={t('donation.changeLabel')} onPress={openLoveCodes} hitSlop={14}>
        <Text variant="section" color={FIXED_COLORS.white} style={styles.action}>
          {t('donation.change')}
        </Text>
      </Touchable>
    </CheckoutCard>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, marginRight: SPACING.md },
  action: { textDecorationLine: 'underline' },
});
