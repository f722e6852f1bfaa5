import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { PullToRefresh } from './PullToRefresh.js';
import { StackHeader, TabHeader } from './ScreenHeader.js';

/**
 * The frame of every screen: safe areas, header, and content that scrolls clear of the keyboard.
 *
 * @param isTab Shows a large title and no back button.
 * @param actions Buttons at the end of the header.
 * @param footer Buttons pinned to the bottom, above the keyboard.
 * @param onRefresh Enables pull to refresh; returns a promise.
 * @param isScrollable When false, the content fills the screen with no padding: for a virtualised list.
 */
export function Screen({ title, isTab, actions, onBack, footer, onRefresh, isScrollable = true, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const background = { backgroundColor: colors.background };
  // The tab bar covers the bottom inset.
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.fill, background, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {isTab ? (
        <TabHeader title={title} actions={actions} />
      ) : (
        <StackHeader title={title} actions={actions} onBack={onBack} />
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + SPACING.xxl}
          extraKeyboardSpace={-bottomInset}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={styles.scrollContent}
        >
          <View style={styles.content}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, background, { borderColor: colors.border }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: 10, borderTopWidth: StyleSheet.hairlineWidth },
});
