import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { GUTTER, HEIGHTS, RADII, SPACING } from '../constants/layout.js';
import { ThemeProvider, useTheme } from '../contexts/ThemeContext.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

// Clears the tab bar and a footer button.
const BOTTOM_OFFSET = 76;

function ToastMessage({ message, action, isError }) {
  const { colors, tones } = useTheme();

  function runAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <Row gap={10} style={[styles.toast, { backgroundColor: colors.inset }]}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={isError ? tones.red.text : tones.green.text} />
      <Text variant="footnote" weight="500" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" isCompact label={action.label} onPress={runAction} />}
    </Row>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
function renderToast({ type, text1, props, isVisible }) {
  return isVisible ? <ToastMessage message={text1} action={props.action} isError={type === 'error'} /> : null;
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

/** Shows the toasts of `useToast`, in the opposite colour scheme. */
export function ToastHost() {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not shrink for it.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  return (
    <ThemeProvider isDark={!isDark}>
      <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: HEIGHTS.button,
    marginHorizontal: GUTTER,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADII.button,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
});
