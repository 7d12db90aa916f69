import { expect, test } from 'vitest';
import { formatClock } from './clock-face';

test('shows hours only where there are any', () => {
  expect([0, 7, 725, 3599, 3723].map(formatClock)).toEqual(['0:00', '0:07', '12:05', '59:59', '1:02:03']);
});
