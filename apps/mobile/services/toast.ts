import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastMessage = {
  text: string;
  tone?: 'info' | 'success' | 'warning' | 'error';
  action?: { label: string; onPress: () => void };
};

const BRIEF_MS = 3500;
const LONG_MS = 7000;

let showing: { message: ToastMessage; since: number } | undefined;

function present(message: ToastMessage): void {
  const needsAttention = message.action !== undefined || message.tone === 'error';
  const own = (showing = { message, since: performance.now() });
  Toast.show({
    type: 'message',
    props: message,
    visibilityTime: needsAttention ? LONG_MS : BRIEF_MS,
    onHide: () => showing === own && (showing = undefined),
  });
}

export function showToast(message: ToastMessage): void {
  present(message);
  AccessibilityInfo.announceForAccessibility(message.text);
}

/** A toast shows in the topmost sheet. This moves it to what lies beneath when that sheet, opened at `since`, closes. */
export function handOverToast(since: number): void {
  if (showing && showing.since >= since) present(showing.message);
}
