import * as Haptics from 'expo-haptics';

export const haptics = {
  tick: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
