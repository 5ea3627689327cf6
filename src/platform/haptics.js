import * as Haptics from 'expo-haptics';

/** Feedback is fire-and-forget: no method rejects. */
export function createHaptics({ errorReporter }) {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  return {
    playSuccess: () => Haptics.notificationAsync(Success).catch(errorReporter.report),
    playWarning: () => Haptics.notificationAsync(Warning).catch(errorReporter.report),
    playSelection: () => Haptics.selectionAsync().catch(errorReporter.report),
  };
}
