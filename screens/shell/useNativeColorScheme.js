import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext.js';
import { selectSettings } from '../../store/settings.js';

/** Makes the views that the system draws follow the app's colour scheme setting. */
export function useNativeColorScheme() {
  const { appearance } = useServices();
  const { colorScheme } = useSelector(selectSettings);

  useEffect(() => {
    appearance.setColorScheme(colorScheme);
  }, [appearance, colorScheme]);
}
