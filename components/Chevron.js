import { Icon } from './Icon.js';

/** Ends a row or card that opens another screen or a sheet. */
export function Chevron({ color = 'secondary' }) {
  return <Icon name="chevron-forward" size={17} color={color} />;
}
