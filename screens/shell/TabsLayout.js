import { Tabs } from 'expo-router/js-tabs';
import { useTheme } from '../../contexts/ThemeContext.js';
import { TabBar, TABS } from './TabBar.js';

export function TabsLayout() {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {Object.keys(TABS).map((routeName) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
