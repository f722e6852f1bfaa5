import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GlassSurface } from '../../components/GlassSurface.js';
import { Text } from '../../components/Text.js';

/** A hint with `onAction` is one button, labelled with its message and its action. */
export function ScanHint({ name, onAction }) {
  const { t } = useTranslation('scan');
  return (
    <GlassSurface aria-live="polite" onPress={onAction} style={styles.hint}>
      <Text variant="footnote" weight="500" style={styles.message}>
        {t(`hints.${name}`)}
      </Text>
      {onAction && (
        <Text variant="section" color="accentText" style={styles.action}>
          {t(`hintActions.${name}`)}
        </Text>
      )}
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center', maxWidth: '100%' },
  action: { flexShrink: 0 },
  message: { flexShrink: 1 },
});
