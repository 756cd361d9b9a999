import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

// Many tablets cannot vibrate, so a failure here is ignored.
const attempt = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
  light: () => attempt(impactAsync(ImpactFeedbackStyle.Light)),
  medium: () => attempt(impactAsync(ImpactFeedbackStyle.Medium)),
  success: () => attempt(notificationAsync(NotificationFeedbackType.Success)),
  warning: () => attempt(notificationAsync(NotificationFeedbackType.Warning)),
  error: () => attempt(notificationAsync(NotificationFeedbackType.Error)),
} as const;
