import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chevron } from '../../components/Chevron.js';
import { GlassSurface } from '../../components/GlassSurface.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { RADII, SPACING } from '../../constants/layout.js';
import { OUTCOME_STYLES } from '../../constants/outcomes.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { getDrawDate } from '../../domain/periods.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { usePrizeTexts } from '../prizes/usePrizeTexts.js';

function openInvoice({ id }) {
  router.navigate(`/invoice/${id}`);
}

/** A prize outranks "already saved", which outranks every other outcome. */
function useResultLabels({ invoice, outcome, isDuplicate }) {
  const { t } = useTranslation('scan');
  const { formatInvoiceNumber, formatMonthDay } = useFormatters();
  const { describePrize } = usePrizeTexts();
  const number = formatInvoiceNumber(invoice.number);
  const { icon } = OUTCOME_STYLES[outcome];
  if (outcome === 'unclaimed') {
    return { number, icon, title: describePrize(invoice), note: t(isDuplicate ? 'outcomes.duplicate' : 'notes.win') };
  }
  const title = t([`outcomes.${outcome}`, `prizes:outcomes.${outcome}`]);
  if (isDuplicate) return { number, icon: 'copy-outline', title: t('outcomes.duplicate'), note: title };
  const note = t([`notes.${outcome}`, 'notes.saved'], { date: formatMonthDay(getDrawDate(invoice.periodId)) });
  return { number, icon, title, note };
}

function LatestResultChip({ result }) {
  const { colors } = useTheme();
  const { number, icon, title, note } = useResultLabels(result);
  const isWin = result.outcome === 'unclaimed';
  const color = isWin ? 'onGold' : 'text';
  useAnnouncement(title);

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
          <Text variant="caption" color={color} isMonospace>
            {number}
          </Text>
          <Text variant="caption" color={color}>
            {note}
          </Text>
        </View>
      </View>
      <Chevron color={color} />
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
      <Text variant="footnote" isMonospace style={styles.number}>
        {number}
      </Text>
      <Text
        variant="footnote"
        align="right"
        color={result.outcome === 'unclaimed' ? 'goldText' : 'secondary'}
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
  return depth === 0 ? <LatestResultChip result={result} /> : <EarlierResultChip result={result} depth={depth} />;
}

const styles = StyleSheet.create({
  latest: { minHeight: 68 },
  earlier: { borderRadius: RADII.button },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  number: { flexShrink: 1 },
  text: { flex: 1 },
});
