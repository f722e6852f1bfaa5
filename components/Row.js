import { View } from 'react-native';
import { SPACING } from '../constants/layout.js';

/** Lays out its children horizontally, centred on the cross axis. */
export function Row({ gap = SPACING.md, justify, style, ...props }) {
  return (
    <View style={[{ flexDirection: 'row', alignItems: 'center', justifyContent: justify, gap }, style]} {...props} />
  );
}
