import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { HEIGHTS, RADII, SPACING } from '../constants/layout.js';
import { FONT_FAMILY, MAX_FONT_SCALE } from '../constants/typography.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Row } from './Row.js';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ placeholder, value, onChangeText }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  return (
    <Row gap={SPACING.sm} style={[styles.field, { backgroundColor: colors.inset }]}>
      <Icon name="search-outline" size={18} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="secondary"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: 14, borderRadius: RADII.input },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHTS.touchTarget,
    padding: 0,
    fontFamily: FONT_FAMILY,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
