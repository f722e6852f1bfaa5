import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow.js';
import { ListGroup } from '../../components/ListGroup.js';
import { MonthSheet } from '../../components/MonthSheet.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';

function MonthField({ label, value, onChange }) {
  const { formatMonth } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <DetailRow label={label} value={formatMonth(value)} onPress={() => setIsSheetOpen(true)} />
      <MonthSheet
        isVisible={isSheetOpen}
        title={label}
        monthKey={value}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** `selection` is `{ mode, start, end }`. Moving one end past the other moves both, so the range is always valid. */
export function MonthRangeFields({ selection, onChange }) {
  const { t } = useTranslation('export');
  const { mode, start, end } = selection;
  const setStart = (monthKey) => onChange({ mode, start: monthKey, end: monthKey > end ? monthKey : end });
  const setEnd = (monthKey) => onChange({ mode, start: monthKey < start ? monthKey : start, end: monthKey });

  return (
    <>
      <SegmentedControl
        options={['month', 'range'].map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={(nextMode) => onChange({ ...selection, mode: nextMode })}
      />
      <ListGroup>
        {mode === 'range' && <MonthField label={t('from')} value={start} onChange={setStart} />}
        <MonthField label={t(mode === 'range' ? 'to' : 'month')} value={end} onChange={setEnd} />
      </ListGroup>
    </>
  );
}
