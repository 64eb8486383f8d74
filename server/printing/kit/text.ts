import { splitIntoVisualRuns } from './bidirectionalText';
import { convertToPrintableText, MISSING_GLYPH_MARKER } from './fonts';
import type { PdfDocument, Rectangle } from './pdfDocument';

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

const pagesWithNotice = new WeakSet<PDFKit.PDFPage>();

function selectFont(document: PdfDocument, style: TextStyle): void {
  document.font(style.isBold ? 'bold' : 'regular').fontSize(style.size);
}

export function getLineHeight(style: TextStyle): number {
  return style.size * LINE_HEIGHT_RATIO;
}

function wrapParagraph(document: PdfDocument, paragraph: string, width: number): string[] {
  // A word that is wider than a line may break after any character.
  const segments = paragraph
    .split(/(?<= )/)
    .flatMap((word) => (document.widthOfString(word.trimEnd()) > width ? [...word] : [word]));
  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (line !== '' && document.widthOfString((line + segment).trimEnd()) > width) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += segment;
  }
  return line === '' ? lines : [...lines, line.trimEnd()];
}

/** Returns the printable lines of `text`, none wider than `width`. */
export function wrapText(document: PdfDocument, text: string, width: number, style: TextStyle): string[] {
  selectFont(document, style);
  return convertToPrintableText(text)
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(document, paragraph, width));
}

function drawMissingGlyphNotice(document: PdfDocument): void {
  const { page } = document;
  if (pagesWithNotice.has(page)) return;
  pagesWithNotice.add(page);
  // Office printers cannot print as near to the edge as label printers.
  const bottomOffset = Math.max(9, page.height * 0.028);
  drawTextLine(
    document,
    MISSING_GLYPH_NOTICE,
    { x: 0, y: page.height - bottomOffset, width: page.width },
    { size: 6, align: 'center' },
  );
}

/** Draws one line that `wrapText` returned. */
export function drawTextLine(
  document: PdfDocument,
  line: string,
  area: Omit<Rectangle, 'height'>,
  style: TextStyle,
): void {
  selectFont(document, style);
  document.fillColor(style.color ?? 'black');
  let x = area.x + (area.width - document.widthOfString(line)) * ALIGNMENT_OFFSETS[style.align ?? 'left'];
  for (const run of splitIntoVisualRuns(line)) {
    document.text(run, x, area.y, { lineBreak: false });
    x += document.widthOfString(run);
  }
  if (line.includes(MISSING_GLYPH_MARKER)) drawMissingGlyphNotice(document);
}

function fitText(
  document: PdfDocument,
  text: string,
  area: Rectangle,
  style: TextStyle,
): { lines: string[]; style: TextStyle } {
  const lines = wrapText(document, text, area.width, style);
  const maxLineCount = Math.floor(area.height / getLineHeight(style));
  if (lines.length <= maxLineCount) return { lines, style };
  if (style.size > MIN_FONT_SIZE) {
    return fitText(document, text, area, {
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
export function drawFittedText(
  document: PdfDocument,
  text: string,
  area: Rectangle,
  style: TextStyle,
): number {
  const fitted = fitText(document, text, area, style);
  const lineHeight = getLineHeight(fitted.style);
  fitted.lines.forEach((line, lineIndex) => {
    drawTextLine(document, line, { ...area, y: area.y + lineIndex * lineHeight }, fitted.style);
  });
  return fitted.lines.length * lineHeight;
}
