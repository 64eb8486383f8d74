import { sumBy } from 'es-toolkit';

import { splitIntoVisualRuns } from './bidirectionalText';
import type { Canvas, Rectangle, Size } from './canvas';
import { ASCENT_RATIO, convertToPrintableText, MISSING_GLYPH_MARKER, splitIntoFontRuns } from './fonts';

export interface TextStyle {
  size: number;
  isBold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

const LINE_HEIGHT_RATIO = 1.2;
const MIN_FONT_SIZE = 5;
const FONT_SIZE_STEP_RATIO = 0.92;
const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };
const MISSING_GLYPH_NOTICE = `${MISSING_GLYPH_MARKER} = cannot be printed, see Loadbay`;

const pagesWithNotice = new WeakSet<Size>();

function measureText(canvas: Canvas, text: string, style: TextStyle): number {
  return sumBy(splitIntoFontRuns(text, style.isBold), (run) => canvas.measureRun(run, style.size));
}

export function getLineHeight(style: TextStyle): number {
  return style.size * LINE_HEIGHT_RATIO;
}

function wrapParagraph(canvas: Canvas, paragraph: string, width: number, style: TextStyle): string[] {
  if (paragraph === '') return [];
  const fitsLine = (text: string): boolean => measureText(canvas, text.trimEnd(), style) <= width;
  if (fitsLine(paragraph)) return [paragraph];
  // A word that is wider than a line may break after a hyphen or, failing that, between any characters.
  const segments = paragraph
    .split(/(?<= )/)
    .flatMap((word) => (fitsLine(word) ? word : word.split(/(?<=-)/)))
    .flatMap((part) => (fitsLine(part) ? part : part.split(/(?=[^\p{M} ])/u)));
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    if (line !== '' && lineWidth + measureText(canvas, segment.trimEnd(), style) > width) {
      lines.push(line.trimEnd());
      [line, lineWidth] = ['', 0];
    }
    line += segment;
    lineWidth += measureText(canvas, segment, style);
  }
  return [...lines, line];
}

/** Returns the printable lines of `text`, none wider than `width`. */
export function wrapText(canvas: Canvas, text: string, width: number, style: TextStyle): string[] {
  return convertToPrintableText(text)
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(canvas, paragraph, width, style));
}

/** Returns the largest font size at which `text` wraps to `width` at spaces and hyphens only. */
export function getUnbrokenFontSize(canvas: Canvas, text: string, width: number, style: TextStyle): number {
  const words = convertToPrintableText(text).split(/\s|(?<=-)/);
  const unitWidths = words.map((word) => measureText(canvas, word, { ...style, size: 1 }));
  return Math.floor(width / Math.max(...unitWidths));
}

function drawMissingGlyphNotice(canvas: Canvas): void {
  const page = canvas.getPage();
  if (pagesWithNotice.has(page)) return;
  pagesWithNotice.add(page);
  // Office printers cannot print as near to the edge as label printers.
  const bottomOffset = Math.max(9, page.height * 0.028);
  drawTextLine(
    canvas,
    MISSING_GLYPH_NOTICE,
    { x: 0, y: page.height - bottomOffset, width: page.width },
    { size: 6, align: 'center' },
  );
}

/** Draws one line that `wrapText` returned. */
export function drawTextLine(
  canvas: Canvas,
  line: string,
  area: Omit<Rectangle, 'height'>,
  style: TextStyle,
): void {
  const runs = splitIntoVisualRuns(line)
    .flatMap((text) => splitIntoFontRuns(text, style.isBold))
    .map((run) => ({ run, width: canvas.measureRun(run, style.size) }));
  const y = area.y + style.size * ASCENT_RATIO;
  let x =
    area.x + (area.width - sumBy(runs, ({ width }) => width)) * ALIGNMENT_OFFSETS[style.align ?? 'left'];
  for (const { run, width } of runs) {
    canvas.drawRun(run, style.size, { x, y }, style.color ?? 'black');
    x += width;
  }
  if (line.includes(MISSING_GLYPH_MARKER)) drawMissingGlyphNotice(canvas);
}

function fitText(
  canvas: Canvas,
  text: string,
  area: Rectangle,
  style: TextStyle,
): { lines: string[]; style: TextStyle } {
  const lines = wrapText(canvas, text, area.width, style);
  const maxLineCount = Math.floor(area.height / getLineHeight(style));
  if (lines.length <= maxLineCount) return { lines, style };
  if (style.size > MIN_FONT_SIZE) {
    return fitText(canvas, text, area, {
      ...style,
      size: Math.max(MIN_FONT_SIZE, style.size * FONT_SIZE_STEP_RATIO),
    });
  }
  const lastLine = [...(lines[maxLineCount - 1] ?? '')].slice(0, -3).join('');
  return { lines: [...lines.slice(0, maxLineCount - 1), `${lastLine}…`], style };
}

/**
 * Draws `text` at the largest size up to `style.size` at which it fits `area`, and returns the height used.
 * Text that does not fit at the minimum size ends in an ellipsis.
 */
export function drawFittedText(canvas: Canvas, text: string, area: Rectangle, style: TextStyle): number {
  const fitted = fitText(canvas, text, area, style);
  const lineHeight = getLineHeight(fitted.style);
  fitted.lines.forEach((line, lineIndex) => {
    drawTextLine(canvas, line, { ...area, y: area.y + lineIndex * lineHeight }, fitted.style);
  });
  return fitted.lines.length * lineHeight;
}
