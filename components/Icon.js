import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../contexts/ThemeContext.js';

/** A decorative Ionicon. `color` is a key of the theme's colours, or a colour value. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color] ?? color} aria-hidden />;
}
