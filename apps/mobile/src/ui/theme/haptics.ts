import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A phone without a haptic engine rejects, which is no reason to disturb the user.
const ignore = () => {};

export const haptics = {
  selection: () => void selectionAsync().catch(ignore),
  saved: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
