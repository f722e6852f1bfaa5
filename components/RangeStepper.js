import { StyleSheet } from 'react-native';
import { HEIGHTS } from '../constants/layout.js';
import { IconButton } from './IconButton.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A card's month or year between two arrows. `previous` and `next` are `{ label, isDisabled, onPress }`. */
export function RangeStepper({ label, hint, onPress, previous, next }) {
  return (
    <Row gap={0} style={styles.stepper}>
      <IconButton icon="chevron-back" size={18} {...previous} />
      <Touchable accessibilityHint={hint} onPress={onPress} style={styles.label}>
        <Text weight="600">{label}</Text>
      </Touchable>
      <IconButton icon="chevron-forward" size={18} {...next} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The chevrons align with the card's text, and their touch targets extend into its padding.
  stepper: { marginHorizontal: -17, marginVertical: -8 },
  label: { justifyContent: 'center', minHeight: HEIGHTS.touchTarget, marginHorizontal: -4 },
});
