import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { TabHeader } from '../../components/ScreenHeader.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { ClosePanelContext } from './PanelControls.js';
import { AccountSection } from './sections/AccountSection.js';
import { BillsSection } from './sections/BillsSection.js';
import { CameraSection } from './sections/CameraSection.js';
import { CarrierSection } from './sections/CarrierSection.js';
import { DeviceSection } from './sections/DeviceSection.js';
import { DrawsSection } from './sections/DrawsSection.js';
import { RewardsSection } from './sections/RewardsSection.js';

export function DevPanel({ isClosable, onClose }) {
  return (
    <ClosePanelContext value={onClose}>
      <TabHeader
        title="Dev panel"
        actions={isClosable && <IconButton icon="close" label="Close dev panel" onPress={onClose} />}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <DeviceSection />
        <CameraSection />
        <AccountSection />
        <DrawsSection />
        <CarrierSection />
        <BillsSection />
        <RewardsSection />
      </ScrollView>
    </ClosePanelContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: GUTTER, paddingTop: 0 },
});
