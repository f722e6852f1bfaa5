import { ActivityIndicator } from 'react-native-paper';

/** A decorative activity indicator. `color` is a colour value, by default the accent. */
export function Spinner({ color }) {
  return <ActivityIndicator aria-hidden size={18} color={color} />;
}
