import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { TextField } from '../../components/TextField.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/layout.js';
import { useErrorTranslator } from '../../hooks/useErrorTranslator.js';

/** A form field that looks like a text field and opens a picker. Each option is `{ value, label }`. */
export function OptionField({ control, name, label, options }) {
  const { t } = useTranslation('bills');
  const translateError = useErrorTranslator();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const selectedLabel = options.find(({ value }) => value === field.value)?.label ?? '';
  const error = fieldState.error && translateError(fieldState.error.message);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={selectedLabel} accessibilityHint={error} onPress={openSheet}>
        <TextField
          readOnly
          aria-hidden
          label={label}
          value={selectedLabel}
          placeholder={t('form.choose')}
          error={error}
          style={styles.field}
          trailing={
            <View style={styles.chevron}>
              <Icon name="chevron-down" size={17} color="secondary" />
            </View>
          }
        />
      </Touchable>
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { pointerEvents: 'none' },
  chevron: { paddingRight: SPACING.md },
});
