import { expect, test } from 'vitest';

import { parseSignature, svgPathSchema } from './signature';

test.each([
  'M10 10 L90 40',
  'm10,10 30,5 h20 v-20 z',
  'M0 0 C10 40 30 -20 50 10 S70 30 90 0 Q95 5 99 9 T120 0',
  'M0 0 A20 20 0 0 1 40 0',
])('the path %s is a signature', (svgPath) => expect(svgPathSchema.safeParse(svgPath).success).toBe(true));

test.each([
  ['empty text', ''],
  ['a tap', 'M175 100L175 100'],
  ['several taps', 'M10 10L10 10M200 90L201 90'],
  ['moves alone', 'M0 0 M100 100'],
  ['markup', 'M0 0 L90 90"/><script>alert(1)</script>'],
  ['an incomplete segment', 'M0 0 L90 90 L5'],
  ['no initial move', 'L90 90'],
  ['an infinite coordinate', 'M0 0 L1e999 0'],
  ['an oversized path', `M0 0${'L90 90L0 0'.repeat(6_000)}`],
])('%s is not a signature', (_name, svgPath) => {
  expect(svgPathSchema.safeParse(svgPath).success).toBe(false);
});

test('a drawing is cropped to its strokes, with a margin', () => {
  expect(parseSignature('M500 300 h100 v50')).toEqual({ svgPath: 'M6 6H106V56', width: 112, height: 62 });
});
