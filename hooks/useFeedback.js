import { useSelector } from 'react-redux';
import { useServices } from '../contexts/ServicesContext.js';
import { selectSettings } from '../store/settings.js';

/** Returns a function that plays `scan`, `duplicate` or `win` as a haptic effect and, unless muted, a sound. */
export function useFeedback() {
  const { sound, haptics } = useServices();
  const { isSoundEnabled } = useSelector(selectSettings);
  return function playFeedback(name) {
    haptics.play(name);
    if (isSoundEnabled) sound.play(name);
  };
}
