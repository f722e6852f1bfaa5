import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { Button } from './Button.js';
import { Illustration } from './Illustration.js';
import { Text } from './Text.js';

/**
 * A centred illustration and message that fill the remaining height.
 *
 * @param illustration Props of `Illustration`.
 * @param action Props of an optional `Button`.
 */
export function EmptyState({ illustration, title, message, action }) {
  return (
    <View style={styles.container}>
      <Illustration {...illustration} />
      <Text role="heading" variant="headline" weight="600" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="paragraph" color="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.md },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 300 },
  action: { minWidth: 196, marginTop: SPACING.md },
});
