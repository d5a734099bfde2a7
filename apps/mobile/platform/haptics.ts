import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

export function buzzForTap(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function buzzForTimeUp(): void {
  void notificationAsync(NotificationFeedbackType.Warning);
}
