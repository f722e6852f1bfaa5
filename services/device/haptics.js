import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const EFFECTS = {
  scan: () => impactAsync(ImpactFeedbackStyle.Medium),
  duplicate: () => notificationAsync(NotificationFeedbackType.Warning),
  win: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createHaptics() {
  return {
    /** @param name `scan`, `duplicate`, `win` or `error`. */
    play: (name) => EFFECTS[name](),
  };
}
