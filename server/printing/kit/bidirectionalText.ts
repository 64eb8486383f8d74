import createBidi from 'bidi-js';

const bidi = createBidi();

const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;
const RIGHT_TO_LEFT_RUN_PATTERN = /([\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}\p{M}]+)/u;

/**
 * Splits `line` into the runs to draw from left to right, because pdfkit has no bidirectional layout.
 * A right-to-left run is returned in logical order: the font engine joins and reverses its letters.
 */
export function splitIntoVisualRuns(line: string): string[] {
  if (!RIGHT_TO_LEFT_PATTERN.test(line)) return [line];
  return bidi
    .getReorderedString(line, bidi.getEmbeddingLevels(line))
    .split(RIGHT_TO_LEFT_RUN_PATTERN)
    .filter((run) => run !== '')
    .map((run) => (RIGHT_TO_LEFT_PATTERN.test(run) ? [...run].reverse().join('') : run));
}
