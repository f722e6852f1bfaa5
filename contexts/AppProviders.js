import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { Provider as ReduxProvider, useSelector } from 'react-redux';
import { createI18n, resolveLanguage } from '../locales/i18n.js';
import { selectSettings } from '../store/settings.js';
import { ServicesContext } from './ServicesContext.js';
import { ThemeProvider } from './ThemeContext.js';

function SettingsProvider({ children }) {
  const settings = useSelector(selectSettings);
  const systemColorScheme = useColorScheme();
  const colorScheme = settings.colorScheme === 'system' ? systemColorScheme : settings.colorScheme;
  const language = resolveLanguage(settings.language, useLocales());
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider isDark={colorScheme === 'dark'}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

export function AppProviders({ services, store, children }) {
  return (
    <ServicesContext value={services}>
      <ReduxProvider store={store}>
        <SettingsProvider>{children}</SettingsProvider>
      </ReduxProvider>
    </ServicesContext>
  );
}
