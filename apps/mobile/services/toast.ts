import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastMessage = {
  text: string;
  tone?: 'info' | 'success' | 'warning' | 'error';
  action?: { label: string; onPress: () => void };
};

const BRIEF_MS = 3500;
const LONG_MS = 7000;

export function showToast(message: ToastMessage): void {
  const needsAttention = message.action !== undefined || message.tone === 'error';
  Toast.show({ type: 'message', props: message, visibilityTime: needsAttention ? LONG_MS : BRIEF_MS });
  AccessibilityInfo.announceForAccessibility(message.text);
}
