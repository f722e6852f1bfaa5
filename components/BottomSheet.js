import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADII, SPACING } from '../constants/layout.js';
import { TRANSITION_MS } from '../constants/timing.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { useBackHandler } from '../hooks/useBackHandler.js';
import { IconButton } from './IconButton.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

function SheetOverlay({ title, isForm, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useBackHandler(onClose);

  return (
    <View role="dialog" aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          onPress={isForm ? Keyboard.dismiss : () => onClose()}
          style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}>
        <Animated.View
          entering={SlideInDown.duration(TRANSITION_MS)}
          style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="secondary" label={t('close')} onPress={() => onClose()} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * A modal sheet for menus, pickers and short forms. Its children are mounted only while it is visible.
 * With `isForm`, a tap outside only hides the keyboard, so that it discards no input.
 * Keep the state of a text input in a child: props reach a portal one render late, which interrupts an IME.
 */
export function BottomSheet({ isVisible, ...props }) {
  if (!isVisible) return null;
  return (
    <Portal>
      <SheetOverlay {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  header: { paddingLeft: SPACING.xl, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
});
