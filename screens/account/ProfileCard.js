import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Chevron } from '../../components/Chevron.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { RADII, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';

export function ProfileCard({ title, caption, onPress }) {
  const { colors } = useTheme();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={[styles.avatar, { backgroundColor: colors.accentTint }]}>
        <Icon name="person" size={24} color="accentText" />
      </View>
      <View style={styles.labels}>
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      </View>
      {onPress && <Chevron />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.lg, borderRadius: RADII.group },
  avatar: { alignItems: 'center', justifyContent: 'center', width: 50, height: 50, borderRadius: RADII.pill },
  labels: { flex: 1, gap: 1 },
});
