import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GlassSurface } from '../../components/GlassSurface.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { RADII, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { getDrawDate } from '../../domain/periods.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useInvoice } from '../../hooks/useInvoice.js';

const ICONS = {
  win: 'trophy',
  noWin: 'checkmark-circle-outline',
  pending: 'hourglass-outline',
  unchecked: 'cloud-offline-outline',
  duplicate: 'copy-outline',
  claimed: 'checkmark-done-outline',
  expired: 'time-outline',
  ineligible: 'alert-circle-outline',
};

function openInvoice({ id }) {
  router.navigate(`/invoice/${id}`);
}

/** A prize outranks "already saved", which outranks every other outcome. */
function useResultLabels({ invoice, outcome, isDuplicate }) {
  const { t } = useTranslation('scan');
  const { formatInvoiceNumber, formatMoney, formatMonthDay } = useFormatters();
  const number = formatInvoiceNumber(invoice.number);
  if (outcome === 'win') {
    const title = `${t(`common:tiers.${invoice.prizeTier}`)} ${formatMoney(invoice.prizeAmount)}`;
    return { number, icon: ICONS.win, title, note: t(isDuplicate ? 'outcomes.duplicate' : 'notes.win') };
  }
  if (isDuplicate)
    return { number, icon: ICONS.duplicate, title: t('outcomes.duplicate'), note: t(`outcomes.${outcome}`) };
  const note = t([`notes.${outcome}`, 'notes.saved'], { date: formatMonthDay(getDrawDate(invoice.periodId)) });
  return { number, icon: ICONS[outcome], title: t(`outcomes.${outcome}`), note };
}

function LatestResultChip({ result }) {
  const { colors } = useTheme();
  const { number, icon, title, note } = useResultLabels(result);
  const isWin = result.outcome === 'win';
  const color = isWin ? 'onGold' : 'text';
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <GlassSurface
      onPress={() => openInvoice(result.invoice)}
      style={[styles.latest, isWin && { backgroundColor: colors.gold, borderColor: colors.gold }]}
    >
      <Icon name={icon} size={28} color={color} />
      <View style={styles.text}>
        <Text variant="title" weight="700" color={color}>
          {title}
        </Text>
        <View style={styles.details}>
          <Text variant="footnote" color={color} isMonospace>
            {number}
          </Text>
          <Text variant="footnote" color={color}>
            {note}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color={color} />
    </GlassSurface>
  );
}

function EarlierResultChip({ result, depth }) {
  const { number, title } = useResultLabels(result);
  return (
    <GlassSurface
      onPress={() => openInvoice(result.invoice)}
      style={[styles.earlier, { marginHorizontal: depth * SPACING.sm }]}
    >
      <Text variant="footnote" isMonospace>
        {number}
      </Text>
      <Text
        variant="footnote"
        align="right"
        color={result.outcome === 'win' ? 'goldText' : 'secondary'}
        numberOfLines={1}
        style={styles.text}
      >
        {title}
      </Text>
    </GlassSurface>
  );
}

/** @param depth 0 for the latest result. Older chips are smaller. */
export function ResultChip({ result, depth }) {
  const { invoice, status } = useInvoice(result.invoice.id);
  const isDeleted = status === 'ready' && invoice === null;
  if (isDeleted) return null;
  return depth === 0 ? <LatestResultChip result={result} /> : <EarlierResultChip result={result} depth={depth} />;
}

const styles = StyleSheet.create({
  latest: { minHeight: 68 },
  earlier: { borderRadius: RADII.button },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  text: { flex: 1 },
});
