import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { ItemArtwork } from './ItemArtwork.js';
import { ThemePreview } from './ThemePreview.js';

const TONES_BY_KIND = { exportService: 'green', goods: 'pink', petFood: 'orange', petToy: 'teal' };

export function ItemPreview({ item: { kind, themeId, artwork }, artworkSize }) {
  const { tones } = useTheme();
  if (kind === 'theme') return <ThemePreview themeId={themeId} />;
  return (
    <View style={[styles.preview, { backgroundColor: tones[TONES_BY_KIND[kind]].tint }]}>
      <ItemArtwork artwork={kind === 'exportService' ? 'spreadsheet' : artwork} size={artworkSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
});
