import type { LabelFormat } from '@/domain/printing/schemas';

import type { Canvas, Size } from './kit/canvas';
import { createBitmapCanvas } from './zpl/bitmapCanvas';
import { formatBitmapCommands, formatLabel } from './zpl/commands';

export interface Label {
  drawOn: (canvas: Canvas) => void;
  /** Defaults to 1. */
  copyCount?: number;
}

interface LabelFile {
  title: string;
  pageSize: Size;
  labels: readonly Label[];
  /** Defaults to `pdf`. */
  format?: LabelFormat;
}

const DPI_BY_FORMAT = { zpl_203: 203, zpl_300: 300 };

export async function renderLabelFile({
  title,
  pageSize,
  labels,
  format = 'pdf',
}: LabelFile): Promise<Uint8Array<ArrayBuffer>> {
  if (format === 'pdf') {
    // A thread that renders only ZPL does not load pdfkit.
    const { renderPdf } = await import('./kit/pdfCanvas');
    return renderPdf(title, (canvas) => {
      for (const { drawOn, copyCount = 1 } of labels) {
        for (let copyIndex = 0; copyIndex < copyCount; copyIndex += 1) {
          canvas.addPage(pageSize);
          drawOn(canvas);
        }
      }
    });
  }
  const canvas = createBitmapCanvas(DPI_BY_FORMAT[format]);
  const labelTexts = labels.map(({ drawOn, copyCount = 1 }) => {
    canvas.addPage(pageSize);
    drawOn(canvas);
    return formatLabel(formatBitmapCommands(canvas.getBitmap()), copyCount);
  });
  return new TextEncoder().encode(labelTexts.join(''));
}
