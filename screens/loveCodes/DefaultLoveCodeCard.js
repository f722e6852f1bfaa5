import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';

export function DefaultLoveCodeCard({ loveCode, isListed, onClear }) {
  const { t } = useTranslation('loveCodes');
  const { tones } = useTheme();
  if (!loveCode) return <Banner icon="heart-outline" message={t('noDefault')} />;

  return (
    <Card tone="red">
      <Row>
        <View style={styles.labels}>
          <Row gap={SPACING.xs}>
            <Icon name="heart" size={15} color={tones.red.text} />
            <Text variant="section" color={tones.red.text} style={styles.heading}>
              {t('default')}
            </Text>
          </Row>
          <Text variant="tabTitle" weight="500" isMonospace>
            {loveCode.code}
          </Text>
          {loveCode.orgName && <Text>{loveCode.orgName}</Text>}
          {!isListed && (
            <Text variant="footnote" color={tones.red.text}>
              {t('unlisted.notice')}
            </Text>
          )}
        </View>
        <IconButton icon="close" variant="outlined" label={t('clearDefault')} onPress={onClear} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, gap: 2 },
  heading: { flexShrink: 1 },
});
