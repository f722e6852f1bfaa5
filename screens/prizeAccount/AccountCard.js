import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useBankName } from '../../hooks/useBankName.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { formatLastDigits } from '../../locales/formatLastDigits.js';
import { StatusBadge } from './StatusBadge.js';

export function AccountCard({ account: { bankCode, accountMasked, status, updatedAt } }) {
  const { t } = useTranslation('prizeAccount');
  const { formatTimestampDate } = useFormatters();
  const getBankName = useBankName();
  const lastDigits = accountMasked.replaceAll('*', '');

  return (
    <Card>
      <CardHeading
        icon="business-outline"
        tone="gold"
        title={getBankName(bankCode)}
        subtitle={`${t('bankCode')} ${bankCode}`}
      />
      <Row justify="space-between">
        <Text variant="headline" weight="500" isMonospace aria-label={t('accountEnding', { lastDigits })}>
          {formatLastDigits(accountMasked)}
        </Text>
        <StatusBadge status={status} />
      </Row>
      <Text variant="footnote" color="secondary">
        {t(`captions.${status}`, { date: formatTimestampDate(updatedAt) })}
      </Text>
    </Card>
  );
}
