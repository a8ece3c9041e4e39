import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

/** Shows `message` briefly and has the screen reader speak it. */
export function showToast(type: 'success' | 'info' | 'error', message: string): void {
  toast[type](message);
  AccessibilityInfo.announceForAccessibility(message);
}
