import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

export function showToast(message: string): void {
  void toast({ title: message, preset: 'none' });
  // TalkBack announces Android's system toast itself. VoiceOver does not announce burnt's view.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }
}
