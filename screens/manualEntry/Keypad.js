import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { RADII, SPACING } from '../../constants/layout.js';
import { useIsTallWindow } from '../../hooks/useIsTallWindow.js';

function Key(props) {
  const isTallWindow = useIsTallWindow();
  return <Card style={[styles.key, { height: isTallWindow ? 64 : 48 }]} {...props} />;
}

function DigitKey({ digit, onDigit }) {
  return (
    <Key onPress={() => onDigit(digit)}>
      <Text variant="tabTitle" weight="500">
        {digit}
      </Text>
    </Key>
  );
}

export function Keypad({ onDigit, onClear, onBackspace }) {
  const { t } = useTranslation('manualEntry');
  return (
    <View style={styles.keypad}>
      {[...'123456789'].map((digit) => (
        <DigitKey key={digit} digit={digit} onDigit={onDigit} />
      ))}
      <Key onPress={onClear}>
        <Text>{t('check.clear')}</Text>
      </Key>
      <DigitKey digit="0" onDigit={onDigit} />
      <Key aria-label={t('check.backspace')} onPress={onBackspace}>
        <Icon name="backspace-outline" size={24} />
      </Key>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  key: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: RADII.button,
  },
});
