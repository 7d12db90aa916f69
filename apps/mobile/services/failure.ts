import { messageOf } from './api/client';
import { showToast } from './toast';

export function showFailure(error: unknown): void {
  showToast({ text: messageOf(error), tone: 'error' });
}
