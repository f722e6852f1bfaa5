import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { RADII, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { DevPanel } from './DevPanel.js';
import { useAutomationHandle } from './useAutomationHandle.js';
import { useSampleDrawsFallback } from './useSampleDrawsFallback.js';

const PHONE_SIZE = { width: 390, maxHeight: 844 };
const MIN_SIDE_BY_SIDE_WIDTH = 800;

/** Shows the dev panel beside a phone-sized app in a wide window, and behind an edge handle in a narrow one. */
export function DevFrame({ children }) {
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  const surfaceColors = { backgroundColor: colors.background, borderColor: colors.border };
  useAutomationHandle();
  useSampleDrawsFallback();

  return (
    <View style={[styles.frame, isWide && styles.wideFrame, { backgroundColor: colors.inset }]}>
      <View style={[isWide ? styles.column : styles.fill, surfaceColors]}>{children}</View>
      {(isWide || isOpen) && (
        <View style={[isWide ? styles.column : StyleSheet.absoluteFill, surfaceColors]}>
          <DevPanel isClosable={!isWide} onClose={() => setIsOpen(false)} />
        </View>
      )}
      {!isWide && !isOpen && (
        <Touchable
          aria-label="Dev panel"
          onPress={() => setIsOpen(true)}
          style={[styles.handle, { backgroundColor: colors.outline }]}
        >
          <Icon name="construct" size={10} color="card" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', justifyContent: 'center', overflow: 'hidden' },
  wideFrame: { gap: SPACING.lg, padding: SPACING.sm },
  fill: { flex: 1 },
  column: { ...PHONE_SIZE, flexShrink: 1, borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: 14,
    height: 48,
    borderTopLeftRadius: RADII.badge,
    borderBottomLeftRadius: RADII.badge,
    opacity: 0.5,
  },
});
