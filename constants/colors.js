// A tone is a strong text colour on its own tint (contrast of at least 4.5), and a solid fill for charts.
export const LIGHT_COLORS = {
  background: '#F5F6F8',
  card: '#FFFFFF',
  inset: '#EEF0F4',
  border: '#E3E6EB',
  outline: '#8B93A0',
  text: '#0C0E12',
  secondary: '#5B6470',
  placeholder: '#6E7683',
  accent: '#2F6FEB',
  onAccent: '#FFFFFF',
  accentText: '#2457C5',
  accentTint: '#E6EEFF',
  gold: '#FFC53D',
  onGold: '#3A2600',
  goldText: '#8A5A00',
  danger: '#C22B2B',
  backdrop: 'rgba(12, 14, 18, 0.45)',
  ripple: 'rgba(12, 14, 18, 0.1)',
};

export const DARK_COLORS = {
  ...LIGHT_COLORS,
  background: '#0C0E12',
  card: '#16191F',
  inset: '#1E222A',
  border: '#262B34',
  outline: '#626B7A',
  text: '#F2F4F7',
  secondary: '#9AA3AF',
  placeholder: '#7D8694',
  accentText: '#8FB3FF',
  accentTint: '#1B2A45',
  goldText: '#FFD166',
  danger: '#FF8585',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  ripple: 'rgba(242, 244, 247, 0.12)',
};

export const LIGHT_TONES = {
  gold: { text: LIGHT_COLORS.goldText, tint: '#FFF1CC', solid: '#FFC53D' },
  red: { text: LIGHT_COLORS.danger, tint: '#FDECEC', solid: '#E5534B' },
  green: { text: '#15754A', tint: '#E3F5EB', solid: '#2BA56D' },
  orange: { text: '#AB480C', tint: '#FFECDF', solid: '#E8833A' },
  blue: { text: '#2457C5', tint: '#E6EEFF', solid: '#2F6FEB' },
  purple: { text: '#6641C4', tint: '#EFE9FE', solid: '#8561E0' },
  pink: { text: '#B32A6E', tint: '#FDE9F2', solid: '#E25C9E' },
  teal: { text: '#0B6E78', tint: '#DFF4F6', solid: '#1FA3B1' },
};

export const DARK_TONES = {
  gold: { text: DARK_COLORS.goldText, tint: '#33270B', solid: '#FFC53D' },
  red: { text: DARK_COLORS.danger, tint: '#381A1C', solid: '#EF6A62' },
  green: { text: '#5FD19A', tint: '#112D20', solid: '#38B87D' },
  orange: { text: '#FFAA6E', tint: '#372111', solid: '#F0954F' },
  blue: { text: '#8FB3FF', tint: '#1B2A45', solid: '#4C86F5' },
  purple: { text: '#BBA1FF', tint: '#281E45', solid: '#9A7AF0' },
  pink: { text: '#FF97C7', tint: '#391A2A', solid: '#EC74AF' },
  teal: { text: '#64D2DE', tint: '#0F2D31', solid: '#33B7C5' },
};

/** Colours that are the same in every theme: controls over the camera, and barcodes. */
export const FIXED_COLORS = {
  black: '#000000',
  white: '#FFFFFF',
  glass: 'rgba(16, 18, 22, 0.92)',
  glassBorder: 'rgba(255, 255, 255, 0.16)',
};
