import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';
import { findPossibleMatches } from '../../domain/prizes.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useToday } from '../../hooks/useToday.js';
import { OutdatedDrawsBanner } from '../prizes/OutdatedDrawsBanner.js';
import { DigitCard } from './DigitCard.js';
import { Keypad } from './Keypad.js';
import { QuickCheckResult } from './QuickCheckResult.js';

const DIGIT_COUNT = 3;

/** Checks the last 3 digits against the selected draw, and against any other draw that can still be claimed. */
export function QuickCheck({ draws, initialPeriodId, onEnterFullNumber }) {
  const { t } = useTranslation('manualEntry');
  const { formatPeriod } = useFormatters();
  const playFeedback = useFeedback();
  const today = useToday();
  const [digits, setDigits] = useState('');
  const [periodId, setPeriodId] = useState(initialPeriodId);
  const [isPickingPeriod, setIsPickingPeriod] = useState(false);
  const drawPeriod = draws.find(({ id }) => id === periodId) ?? draws[0];
  const otherDraw = draws.find(({ id, claimEnd }) => id !== drawPeriod.id && claimEnd >= today);
  const isComplete = digits.length === DIGIT_COUNT;
  const matches = isComplete ? findPossibleMatches(digits, drawPeriod) : [];
  const hasOtherMatch = isComplete && otherDraw !== undefined && findPossibleMatches(digits, otherDraw).length > 0;

  function appendDigit(digit) {
    const nextDigits = isComplete ? digit : digits + digit;
    setDigits(nextDigits);
    if (nextDigits.length < DIGIT_COUNT) return;
    const hasMatch = [drawPeriod, otherDraw].some((draw) => draw && findPossibleMatches(nextDigits, draw).length > 0);
    playFeedback(hasMatch ? 'win' : 'scan');
  }

  return (
    <View style={styles.container}>
      <ScrollView nestedScrollEnabled style={styles.display} contentContainerStyle={styles.displayContent}>
        <OutdatedDrawsBanner latestDraw={draws[0]} />
        <DigitCard
          periodId={drawPeriod.id}
          digits={digits}
          boxCount={DIGIT_COUNT}
          isMatch={matches.length > 0}
          onPressPeriod={() => setIsPickingPeriod(true)}
        />
        {hasOtherMatch && (
          <Banner
            tone="gold"
            icon="sparkles"
            message={t('check.otherPeriod', { period: formatPeriod(otherDraw.id) })}
            action={{ label: t('check.showOtherPeriod'), onPress: () => setPeriodId(otherDraw.id) }}
          />
        )}
        {isComplete && (
          <QuickCheckResult
            matches={matches}
            hasOtherMatch={hasOtherMatch}
            onEnterFullNumber={() => onEnterFullNumber(drawPeriod.id)}
          />
        )}
        {!isComplete && (
          <Text variant="footnote" color="secondary" align="center">
            {t('check.hint')}
          </Text>
        )}
      </ScrollView>
      <Keypad onDigit={appendDigit} onClear={() => setDigits('')} onBackspace={() => setDigits(digits.slice(0, -1))} />
      <OptionSheet
        isVisible={isPickingPeriod}
        title={t('check.choosePeriod')}
        options={draws.map(({ id }) => ({ value: id, label: formatPeriod(id) }))}
        value={drawPeriod.id}
        onSelect={setPeriodId}
        onClose={() => setIsPickingPeriod(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.sm },
  // Its height does not depend on the result, so the keypad never moves under the user's thumb.
  display: { flexGrow: 1, height: 200 },
  displayContent: { gap: SPACING.sm },
});
