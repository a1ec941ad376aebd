import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const haptics = {
  /** A like. */
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  /** An addition to the Top 8. */
  success: () => notificationAsync(NotificationFeedbackType.Success),
  /** One step of a drag. */
  selection: selectionAsync,
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(type: keyof typeof haptics): void {
  void haptics[type]();
}
