import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADII, SPACING } from '../constants/layout.js';
import { DOUBLE_TAP_MS, TRANSITION_MS } from '../constants/timing.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { IconButton } from './IconButton.js';
import { Overlay } from './Overlay.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/** Blocks touches at first: the second tap of a double tap would close the sheet or press one of its buttons. */
function DoubleTapBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isBlocking) return null;
  return <View testID="double-tap-blocker" onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}

function SheetContent({ children }) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  // The keyboard shortens the sheet, and iOS does not scroll the focused input back into view.
  function revealFocusedInput({ nativeEvent: { layout } }) {
    if (Platform.OS !== 'ios') return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollViewRef.current.scrollTo({ y: Math.max(top + height + SPACING.xxl - layout.height, 0), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
        {children}
      </View>
    </ScrollView>
  );
}

function SheetOverlay({ title, isForm, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View role="dialog" aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          onPress={isForm ? Keyboard.dismiss : () => onClose()}
          style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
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
          <SheetContent>{children}</SheetContent>
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapBlocker />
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
    <Overlay onClose={props.onClose}>
      <SheetOverlay {...props} />
    </Overlay>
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
