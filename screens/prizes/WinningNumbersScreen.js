import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Text } from '../../components/Text.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { ExtraNumbersCard } from '../rewards/ExtraNumbersCard.js';
import { ClaimWindowCard } from './ClaimWindowCard.js';
import { DrawsContent } from './DrawsContent.js';
import { DrawSummaryCard } from './DrawSummaryCard.js';
import { OutdatedDrawsBanner } from './OutdatedDrawsBanner.js';
import { PrizeTable } from './PrizeTable.js';
import { useDrawsRefresh } from './useDrawsRefresh.js';

function LatestDraws({ draws }) {
  const { t } = useTranslation('prizes');
  const { formatDate, formatPeriod } = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const drawPeriod = draws[selectedIndex];

  return (
    <>
      <OutdatedDrawsBanner latestDraw={draws[0]} />
      <DrawSummaryCard />
      <SegmentedControl
        options={draws.map(({ id }, index) => ({ value: index, label: formatPeriod(id) }))}
        value={selectedIndex}
        onChange={setSelectedIndex}
      />
      <ClaimWindowCard drawPeriod={drawPeriod} />
      <PrizeTable drawPeriod={drawPeriod} />
      <ExtraNumbersCard drawPeriod={drawPeriod} />
      <Text variant="caption" color="secondary" align="center">
        {t('numbers.source', { date: formatDate(drawPeriod.drawDate) })}
      </Text>
    </>
  );
}

export function WinningNumbersScreen() {
  const { t } = useTranslation('prizes');
  const requestDraws = useDrawsRefresh();
  return (
    <Screen
      title={t('numbers.title')}
      actions={
        <IconButton
          icon="keypad-outline"
          label={t('manualEntry:modes.check')}
          onPress={() => router.navigate('/manual-entry?mode=check')}
        />
      }
      onRefresh={requestDraws}
    >
      <DrawsContent>{(draws) => <LatestDraws draws={draws} />}</DrawsContent>
    </Screen>
  );
}
