import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { IconTile } from '../../components/IconTile.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';
import { selectIsOnline } from '../../store/network.js';

/** The frame of a form that sends credentials to the server. `form` is a `useSchemaForm` result. */
export function CredentialScreen({ form, icon, heading, message, submitLabel, children, ...screenProps }) {
  const isOnline = useSelector(selectIsOnline);
  const footer = (
    <Button label={submitLabel} isLoading={form.isSubmitting} isDisabled={!isOnline} onPress={form.submit} />
  );

  return (
    <Screen footer={footer} {...screenProps}>
      <OfflineBanner />
      <View style={styles.intro}>
        <IconTile icon={icon} size={56} />
        <Text variant="headline" align="center" style={styles.heading}>
          {heading}
        </Text>
        <Text variant="paragraph" color="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
  message: { maxWidth: 300 },
  heading: { marginTop: SPACING.sm },
});
