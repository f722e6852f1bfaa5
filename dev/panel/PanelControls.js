import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { SPACING } from '../../constants/layout.js';
import { useToast } from '../../hooks/useToast.js';

export const ClosePanelContext = createContext(null);

export function PanelSection({ title, children }) {
  return (
    <>
      <SectionHeader title={title} />
      <View style={styles.controls}>{children}</View>
    </>
  );
}

/** Closes the panel where it covers the app, runs `onPress`, and shows a failure in a toast. */
export function PanelAction({ label, isSelected, onPress }) {
  const closePanel = useContext(ClosePanelContext);
  const { showError } = useToast();

  async function runAction() {
    closePanel();
    try {
      await onPress();
    } catch (error) {
      console.warn(`Dev panel action "${label}" failed:`, error);
      showError(error);
    }
  }

  return <Chip label={label} isSelected={isSelected} onPress={runAction} />;
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
