import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HighlightedNumber } from '../../components/HighlightedNumber.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { Row } from '../../components/Row.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { HEIGHTS, SPACING } from '../../constants/layout.js';
import { PRIZE_TIERS, SUFFIX_TIERS } from '../../domain/prizes.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const PARTIAL_MATCH_TIERS = SUFFIX_TIERS.filter((tier) => tier !== 'first');

function NumbersRow({ tier, numbers, matchLength }) {
  const { t } = useTranslation('prizes');
  const { formatMoney } = useFormatters();
  const rule = tier === 'extraSixth' ? t('numbers.lastDigits', PRIZE_TIERS[tier]) : t('numbers.allDigits');
  return (
    <ListRow
      title={t(`common:tiers.${tier}`)}
      subtitle={t('numbers.prizeRule', { amount: formatMoney(PRIZE_TIERS[tier].amount), rule })}
      trailing={
        <View style={styles.numbers}>
          {numbers.map((number) => (
            <HighlightedNumber key={number} number={number} matchLength={matchLength} fontSize={21} />
          ))}
        </View>
      }
    />
  );
}

function PartialMatchRow({ tier }) {
  const { t } = useTranslation('prizes');
  const { formatMoney } = useFormatters();
  return (
    <Row accessible gap={6} style={styles.partialMatchRow}>
      <Text style={styles.tier}>{t(`shortTiers.${tier}`)}</Text>
      <Text variant="footnote" color="secondary" style={styles.rule}>
        {`· ${t('numbers.lastDigits', PRIZE_TIERS[tier])}`}
      </Text>
      <Text weight="600" isNumeric>
        {formatMoney(PRIZE_TIERS[tier].amount)}
      </Text>
    </Row>
  );
}

export function PrizeTable({ drawPeriod: { special, grand, first, extraSixth } }) {
  const { t } = useTranslation('prizes');
  return (
    <>
      <ListGroup>
        <NumbersRow tier="special" numbers={[special]} />
        <NumbersRow tier="grand" numbers={[grand]} />
        <NumbersRow tier="first" numbers={first} matchLength={PRIZE_TIERS.sixth.digitCount} />
        {extraSixth.length > 0 && (
          <NumbersRow tier="extraSixth" numbers={extraSixth} matchLength={PRIZE_TIERS.extraSixth.digitCount} />
        )}
      </ListGroup>
      <SectionHeader title={t('numbers.suffixHeading')} />
      <ListGroup>
        {PARTIAL_MATCH_TIERS.map((tier) => (
          <PartialMatchRow key={tier} tier={tier} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { alignItems: 'flex-end', gap: SPACING.xs },
  partialMatchRow: { minHeight: HEIGHTS.touchTarget, paddingHorizontal: SPACING.lg },
  tier: { flexShrink: 1 },
  rule: { flex: 1 },
});
