import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useServices } from '../contexts/ServicesContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { BottomSheet } from './BottomSheet.js';
import { IconButton } from './IconButton.js';

/** Opens the platform's date picker at `date`. */
export function CalendarButton({ date, maxDate, onSelect }) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const { Calendar, isInline } = useServices().datePicker;
  const [isOpen, setIsOpen] = useState(false);

  function openCalendar() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(selectedDate) {
    setIsOpen(false);
    onSelect(selectedDate);
  }

  const calendar = (
    <Calendar
      date={date}
      maxDate={maxDate}
      language={i18n.language}
      isDark={isDark}
      accentColor={colors.accent}
      onSelect={selectDate}
      onDismiss={() => setIsOpen(false)}
    />
  );

  return (
    <>
      <IconButton
        icon="calendar-outline"
        size={20}
        color="secondary"
        label={t('openCalendar')}
        onPress={openCalendar}
      />
      {isOpen && !isInline && calendar}
      <BottomSheet isVisible={isOpen && isInline} title={t('openCalendar')} onClose={() => setIsOpen(false)}>
        <View style={{ alignItems: 'center' }}>{calendar}</View>
      </BottomSheet>
    </>
  );
}
