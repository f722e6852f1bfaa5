// The pet keeps its colours in every theme.
export const PET_COLORS = {
  ink: '#3A2A1A',
  blush: '#FFAE9E',
  shell: '#FFFBF1',
  shellShade: '#F8EBCF',
  shellOutline: '#E3C584',
  feather: '#FFD64F',
  featherShade: '#FBBF2D',
  featherOutline: '#E5A417',
  belly: '#FFEDA8',
  beak: '#F5862B',
  nest: '#DBA35B',
  nestShade: '#AE7434',
  nestHighlight: '#EFC489',
  red: '#E5534B',
  redShade: '#C23B35',
  white: '#FFFFFF',
};

/** Returns the props of an unfilled path with round ends. */
export function getLineProps(stroke, strokeWidth) {
  return { stroke, strokeWidth, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
}
