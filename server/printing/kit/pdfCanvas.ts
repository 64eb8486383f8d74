import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { BASE_DOT_SIZE, type Canvas } from './canvas';
import type { TextRun } from './fonts';

export interface PdfCanvas extends Canvas {
  /** For what only A4 documents draw: colours, images and paths. */
  document: PDFKit.PDFDocument;
}

function createPdfCanvas(document: PDFKit.PDFDocument): PdfCanvas {
  function selectFont({ font }: TextRun, fontSize: number): PDFKit.PDFDocument {
    // pdfkit accepts a parsed fontkit font, which its type declarations omit.
    return document.font(font as unknown as PDFKit.Mixins.PDFFontSource, fontSize);
  }

  return {
    document,
    dotSize: BASE_DOT_SIZE,
    // Without a margin, pdfkit never starts a page by itself.
    addPage: ({ width, height }) => void document.addPage({ size: [width, height], margin: 0 }),
    getPage: () => document.page,
    measureRun: (run, fontSize) => selectFont(run, fontSize).widthOfString(run.text),
    drawRun(run, fontSize, { x, y }, color) {
      selectFont(run, fontSize)
        .fillColor(color)
        .text(run.text, x, y, { lineBreak: false, baseline: 'alphabetic' });
    },
    drawBox({ x, y, width, height }, { lineWidth, isFilled }) {
      document.lineWidth(lineWidth).rect(x, y, width, height);
      if (isFilled) document.fillAndStroke('black', 'black');
      else document.stroke('black');
    },
    fillModules(bars, { x, y, width, height }) {
      // One write to the page for the whole symbol, instead of one per bar.
      const operators = bars.map((bar) => `${bar.x} ${bar.y} ${bar.width} ${bar.height} re`).join('\n');
      document.save().transform(width, 0, 0, height, x, y).addContent(operators).fill('black').restore();
    },
  };
}

export async function renderPdf(
  title: string,
  drawPages: (canvas: PdfCanvas) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const document = new PDFDocument({
    autoFirstPage: false,
    bufferPages: true,
    displayTitle: true,
    info: { Title: title, Creator: 'Loadbay' },
  });
  drawPages(createPdfCanvas(document));
  if (document.bufferedPageRange().count === 0) throw new Error(`PDF with title "${title}" has no pages`);
  document.end();
  return new Uint8Array(await buffer(document));
}
