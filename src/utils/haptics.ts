import * as Haptics from 'expo-haptics';

const HAPTICS = {
  record: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  select: () => Haptics.selectionAsync(),
  save: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(intent: keyof typeof HAPTICS): void {
  void HAPTICS[intent]();
}
