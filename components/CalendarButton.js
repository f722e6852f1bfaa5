import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '../contexts/ServicesContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { IconButton } from './IconButton.js';

/** Opens the platform's date picker at `date`. */
export function CalendarButton({ date, maxDate, onSelect }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { Calendar, openDialog } = useServices().datePicker;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const pickerOptions = { date, maxDate, onSelect };
  const closeSheet = () => setIsSheetVisible(false);

  function openCalendar() {
    Keyboard.dismiss();
    if (openDialog) openDialog(pickerOptions);
    else setIsSheetVisible(true);
  }

  return (
    <>
      <IconButton
        icon="calendar-outline"
        size={20}
        color="secondary"
        label={t('openCalendar')}
        onPress={openCalendar}
      />
      {/* iOS also reports a date when its month wheel turns, so a selection leaves the sheet open. */}
      {isSheetVisible && (
        <BottomSheet isVisible title={t('openCalendar')} onClose={closeSheet}>
          <View style={styles.calendar}>
            <Calendar {...pickerOptions} language={i18n.language} accentColor={colors.accent} />
          </View>
          <Button label={t('done')} onPress={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center' },
});
