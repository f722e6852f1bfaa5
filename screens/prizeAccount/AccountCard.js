import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { useBankName } from '../../hooks/useBankName.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const BADGES_BY_STATUS = {
  pending: { tone: 'orange', icon: 'time-outline' },
  active: { tone: 'green', icon: 'checkmark' },
  rejected: { tone: 'red', icon: 'close' },
};

export function AccountCard({ account: { bankCode, accountMasked, status, updatedAt } }) {
  const { t } = useTranslation('prizeAccount');
  const { formatDate } = useFormatters();
  const getBankName = useBankName();
  const lastDigits = accountMasked.replaceAll('*', '');

  return (
    <Card>
      <Row>
        <IconTile icon="business-outline" tone="gold" />
        <Text weight="600" style={styles.bankName}>
          {getBankName(bankCode)}
        </Text>
        <Badge label={t(`statuses.${status}`)} {...BADGES_BY_STATUS[status]} style={styles.badge} />
      </Row>
      <Text variant="headline" weight="500" isMonospace aria-label={t('accountEnding', { lastDigits })}>
        ({bankCode}) •••• {lastDigits}
      </Text>
      <Text variant="footnote" color="secondary">
        {t(`captions.${status}`, { date: formatDate(getTaipeiDate(Date.parse(updatedAt))) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bankName: { flex: 1 },
  badge: { alignSelf: 'center' },
});
