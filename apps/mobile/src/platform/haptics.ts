import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device with no motor refuses, which must not disturb the work that was just done.
const ignore = () => {};

export const haptics = {
  shutter: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
