import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { GUTTER, HEIGHTS, RADII, SPACING } from '../constants/layout.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { useCopyText } from '../hooks/useCopyText.js';
import { useGetMinistryPageQuery } from '../store/carrier/api.js';
import { Button } from './Button.js';
import { ErrorState } from './ErrorState.js';
import { Icon } from './Icon.js';
import { Overlay } from './Overlay.js';
import { QueryContent } from './QueryContent.js';
import { Screen } from './Screen.js';
import { Skeleton } from './Skeleton.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function CopyChip({ label, value }) {
  const { t } = useTranslation('carriers');
  const { colors } = useTheme();
  const copyText = useCopyText();
  return (
    <Touchable
      aria-label={t('ministry.copy', { label })}
      accessibilityHint={value}
      onPress={() => copyText(value)}
      style={[styles.chip, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <View style={styles.chipLabels}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text variant="section" numberOfLines={1} isNumeric>
          {value}
        </Text>
      </View>
      <Icon name="copy-outline" size={16} color="accentText" />
    </Touchable>
  );
}

function PageContent({ name, extraFields }) {
  const { webPage } = useServices();
  const query = useGetMinistryPageQuery(name);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <ErrorState error={{ code: 'PLATFORM_UNAVAILABLE' }} onRetry={() => setHasFailed(false)} />;
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton />
    </View>
  );
  return (
    <QueryContent query={query} skeleton={skeleton}>
      {({ url, fields }) => (
        <webPage.Page url={url} fields={fields && { ...fields, ...extraFields }} onError={() => setHasFailed(true)} />
      )}
    </QueryContent>
  );
}

function PageOverlay({ name, extraFields, details = [], onClose }) {
  const { t } = useTranslation('carriers');
  const { colors } = useTheme();

  useEffect(() => Keyboard.dismiss(), []);

  const doneButton = <Button isCompact variant="text" label={t('common:done')} onPress={() => onClose()} />;
  return (
    <KeyboardAvoidingView role="dialog" aria-modal behavior="padding" style={StyleSheet.absoluteFill}>
      <Screen title={t('ministry.title')} isScrollable={false} actions={doneButton} onBack={onClose}>
        <View style={[styles.instructions, { borderColor: colors.border }]}>
          <Text variant="footnote" color="secondary" style={styles.message}>
            {t('ministry.instructions')}
          </Text>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.chips}
          >
            {details.map((detail) => (
              <CopyChip key={detail.label} {...detail} />
            ))}
          </ScrollView>
        </View>
        <PageContent name={name} extraFields={extraFields} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

/**
 * One of the Ministry of Finance's own pages, over the whole screen. The page reports no outcome.
 *
 * @param name `register`, `link` or `prizeAccount`.
 * @param extraFields Form fields that only the device has, such as the verification code.
 * @param details `{ label, value }` of each text that the user may need to paste into the page.
 */
export function MinistryPage({ isVisible, ...props }) {
  if (!isVisible) return null;
  return (
    <Overlay onClose={props.onClose}>
      <PageOverlay {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: SPACING.sm, paddingBottom: SPACING.md, borderBottomWidth: 1 },
  message: { paddingHorizontal: GUTTER },
  chips: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: GUTTER },
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    maxWidth: 200,
    minHeight: HEIGHTS.input,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
  chipLabels: { flexShrink: 1 },
  skeleton: { padding: GUTTER },
});
