import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { HEIGHTS, SPACING } from '../constants/layout.js';
import { MAIN_BANK_CODES } from '../domain/bankAccounts.js';
import { normalizeCode } from '../domain/text.js';
import { useBankName } from '../hooks/useBankName.js';
import { FormField } from './FormField.js';
import { Icon } from './Icon.js';
import { OptionSheet } from './OptionSheet.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A form field for a bank code, which the user types or picks from the main banks. */
export function BankField({ control, name, label }) {
  const { t } = useTranslation('prizeAccount');
  const getBankName = useBankName();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const bankCode = normalizeCode(value);
  const isListed = MAIN_BANK_CODES.includes(bankCode);

  const options = MAIN_BANK_CODES.map((code) => ({
    value: code,
    label: getBankName(code),
    leading: (
      <Text isMonospace color="secondary">
        {code}
      </Text>
    ),
  }));

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <>
      <FormField
        control={control}
        name={name}
        label={label ?? t('bankCode')}
        hint={t('bankCodeHint')}
        inputMode="numeric"
        isMonospace
        trailing={
          <Touchable onPress={openPicker} accessibilityHint={t('chooseBank')} style={styles.pickerButton}>
            <Text color={isListed ? 'text' : 'accentText'} numberOfLines={1} style={styles.bankName}>
              {isListed ? getBankName(bankCode) : t('chooseBank')}
            </Text>
            <Icon name="chevron-down" size={17} color="secondary" />
          </Touchable>
        }
      />
      <OptionSheet
        isVisible={isPickerVisible}
        title={t('chooseBank')}
        options={options}
        value={bankCode}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pickerButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '72%',
    minHeight: HEIGHTS.input,
    paddingHorizontal: SPACING.md,
  },
  bankName: { flexShrink: 1 },
});
