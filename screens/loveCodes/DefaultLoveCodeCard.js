import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';

/** Has one height with and without a `loveCode`, so that choosing one moves no other row under the finger. */
export function DefaultLoveCodeCard({ loveCode, isListed, onClear }) {
  const { t } = useTranslation('loveCodes');
  const { tones } = useTheme();

  return (
    <Card isCompact tone="red" style={styles.card}>
      <Row>
        <View style={styles.labels}>
          <Row gap={SPACING.xs}>
            <Icon name={loveCode ? 'heart' : 'heart-outline'} size={15} color={tones.red.text} />
            <Text variant="section" color={tones.red.text} style={styles.labels}>
              {t('default')}
            </Text>
          </Row>
          <Text variant="tabTitle" weight="500" color={loveCode ? 'text' : 'secondary'} isMonospace={Boolean(loveCode)}>
            {loveCode?.code ?? t('noDefault')}
          </Text>
        </View>
        {loveCode && <IconButton icon="close" variant="outlined" label={t('clearDefault')} onPress={onClear} />}
      </Row>
      <Text variant="footnote" numberOfLines={1}>
        {!loveCode && t('noDefaultHint')}
        {loveCode && (isListed ? loveCode.orgName : t('unlisted.notice'))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  labels: { flex: 1 },
});
