import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { RADII, SPACING } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Button } from './Button.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';

/** Asks before an action that cannot be undone. Anything that can be undone gets a toast instead. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isLoading,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!isVisible) return null;

  return (
    <Overlay onClose={onCancel}>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('close')}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        <View role="alertdialog" style={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="paragraph" color="secondary" style={styles.message}>
            {message}
          </Text>
          <Button variant="danger" label={confirmLabel} isLoading={isLoading} onPress={() => onConfirm()} />
          <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={() => onCancel()} />
        </View>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: SPACING.xxl, padding: SPACING.xl, borderRadius: RADII.card, borderWidth: 1 },
  content: { gap: SPACING.sm },
  message: { marginBottom: SPACING.sm },
});
