import { expect, test } from 'vitest';
import { blocksOf, stepsOf } from './article-text';

test('reads headings, points and paragraphs with any line ends', () => {
  expect(blocksOf('Úvod\r\n\r\n## Postup\n • Prvý\n-5 kg <b>#ciel</b>\n')).toEqual([
    { kind: 'paragraph', text: 'Úvod' },
    { kind: 'heading', text: 'Postup' },
    { kind: 'point', text: 'Prvý' },
    { kind: 'paragraph', text: '-5 kg <b>#ciel</b>' },
  ]);
});

test('pasted steps lose their numbers, but not an ordinal that belongs to the sentence', () => {
  expect(stepsOf('1. Postavte sa.\n2) Čupnite si.\n\n- Vstaňte.\n3. sériu robte pomaly.')).toEqual([
    'Postavte sa.',
    'Čupnite si.',
    'Vstaňte.',
    '3. sériu robte pomaly.',
  ]);
});
