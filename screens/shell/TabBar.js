import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADII, SPACING } from '../../constants/layout.js';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext.js';

export const TABS = {
  index: { labelKey: 'tabs.passbook', icon: 'receipt' },
  scan: { labelKey: 'tabs.scan', icon: 'scan' },
  barcode: { labelKey: 'tabs.barcode', icon: 'barcode' },
  rewards: { labelKey: 'tabs.rewards', icon: 'gift' },
  me: { labelKey: 'tabs.me', icon: 'person' },
};

function TabButton({ labelKey, icon, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? 'text' : 'secondary';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.accentTint }]}>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? '700' : '500'}
        color={color}
        allowFontScaling={false}
        style={styles.label}
      >
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}

function TabButtons({ state, navigation, insets }) {
  const { colors } = useTheme();
  const barStyle = { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom };

  function openTab(route) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...TABS[route.name]}
          isSelected={index === state.index}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  );
}

/** The bar is dark under the camera, whatever the colour scheme. */
export function TabBar(props) {
  const { isDark } = useTheme();
  const { routes, index } = props.state;
  return (
    <ThemeProvider isDark={isDark || routes[index].name === 'scan'}>
      <TabButtons {...props} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  label: { fontSize: 11 },
});
