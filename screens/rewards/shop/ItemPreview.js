import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { getUnavailableCode } from '../../../domain/rewards/shop.js';
import { ItemArtwork } from './ItemArtwork.js';
import { ThemePreview } from './ThemePreview.js';

const TONES_BY_KIND = { exportService: 'green', goods: 'pink', petFood: 'orange', petToy: 'teal' };

export function ItemPreview({ item, artworkSize }) {
  const { tones } = useTheme();
  const { kind, themeId, artwork, isOwned } = item;
  if (kind === 'theme') return <ThemePreview themeId={themeId} />;

  const tone = !isOwned && getUnavailableCode(item) ? 'neutral' : TONES_BY_KIND[kind];
  return (
    <View style={[styles.preview, { backgroundColor: tones[tone].tint }]}>
      <ItemArtwork artwork={kind === 'exportService' ? 'spreadsheet' : artwork} size={artworkSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
});
