import * as Haptics from 'expo-haptics';

// A phone with no vibration motor refuses, which is no reason to fail a log.
const ignore = () => undefined;

export const feelPress = () =>
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(ignore);

export const feelSaved = () =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
