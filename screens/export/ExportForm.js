import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { DataBanners } from '../../components/DataBanners.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { SpendingTotal } from '../../components/SpendingTotal.js';
import { Text } from '../../components/Text.js';
import { summarizeMonths } from '../../domain/analysis/ranges.js';
import { addMonths } from '../../domain/dates.js';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard.js';
import { ExportedFile, ExportProgress } from './ExportStatus.js';
import { MonthRangeFields } from './MonthRangeFields.js';
import { useExport } from './useExport.js';
import { WorkbookPreview } from './WorkbookPreview.js';

/** The newest month, which becomes the last twelve months when the user switches to a range. */
function getDefaultSelection(allMonthKeys) {
  const end = allMonthKeys.at(-1);
  return { mode: 'month', start: allMonthKeys.find((monthKey) => monthKey > addMonths(end, -12)), end };
}

/** `monthSummaries` has at least one month. */
export function ExportForm({ monthSummaries }) {
  const { t } = useTranslation('export');
  const { step, file, exportMonths } = useExport();
  const [chosenSelection, setChosenSelection] = useState(null);
  const allMonthKeys = Object.keys(monthSummaries).sort();
  const selection = chosenSelection ?? getDefaultSelection(allMonthKeys);
  const start = selection.mode === 'range' ? selection.start : selection.end;
  const monthKeys = allMonthKeys.filter((monthKey) => monthKey >= start && monthKey <= selection.end);

  // A small export finishes between the two taps of a double tap.
  const startExport = useDoubleTapGuard(() => exportMonths(monthKeys));

  const footer = (
    <>
      {step && <ExportProgress step={step} />}
      {file && <ExportedFile file={file} />}
      <Button
        label={t('submit')}
        icon="download-outline"
        isLoading={step !== null}
        isDisabled={monthKeys.length === 0}
        onPress={startExport}
      />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <OfflineBanner message={t('offline')} />
      <DataBanners />
      <MonthRangeFields selection={selection} onChange={setChosenSelection} />
      <Card>
        <CardHeading icon="grid-outline" tone="green" title={t('format.title')} subtitle={t('format.subtitle')} />
        <SpendingTotal summary={summarizeMonths(monthKeys, monthSummaries)} />
        {monthKeys.length > 0 && <WorkbookPreview monthKey={monthKeys[0]} />}
        <Text variant="footnote" color="secondary">
          {t(monthKeys.length > 0 ? 'format.contents' : 'emptyRange')}
        </Text>
      </Card>
    </Screen>
  );
}
