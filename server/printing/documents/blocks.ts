import { chunk } from 'es-toolkit';

import { drawFittedText } from '../kit/text';
import {
  BODY_STYLE,
  CAPTION_STYLE,
  CONTENT_COLUMN,
  drawRule,
  ensureSpace,
  HEADING_HEIGHT,
  HEADING_STYLE,
  type PageFlow,
  RULE_COLOR,
  startBlock,
} from './pageFlow';
import { createTextFragments, drawRow, getUnbrokenHeight } from './rows';
import { drawTable } from './table';
import type {
  DocumentBlock,
  FactsBlock,
  ImageBlock,
  ParagraphBlock,
  SignatureBlock,
  SignOffBlock,
} from './types';

const FACT_GAP = 10;
const SIGNATURE_SIZE = { width: 260, height: 120 };
const SIGNATURE_CAPTION_HEIGHT = 28;
const SIGN_OFF_GAP = 36;
const SIGN_OFF_LINE_PITCH = 38;
const SIGN_OFF_CAPTION_HEIGHT = 10;
const IMAGE_HEIGHT = 240;

function drawFacts(flow: PageFlow, { heading, facts, columnCount = 3 }: FactsBlock): void {
  const columnPitch = (CONTENT_COLUMN.width + FACT_GAP) / columnCount;
  chunk(
    facts.filter((fact) => fact.value),
    columnCount,
  ).forEach((rowFacts, rowIndex) => {
    const row = rowFacts.map(({ label, value }, columnIndex) => {
      const column = { x: CONTENT_COLUMN.x + columnIndex * columnPitch, width: columnPitch - FACT_GAP };
      return [
        ...createTextFragments(flow.canvas, label.toUpperCase(), column, CAPTION_STYLE),
        ...createTextFragments(flow.canvas, value ?? '', column, BODY_STYLE),
      ];
    });
    if (rowIndex > 0) flow.y += FACT_GAP;
    startBlock(flow, rowIndex === 0 ? heading : undefined, getUnbrokenHeight(row));
    drawRow(flow, row);
  });
}

function drawParagraph(flow: PageFlow, { heading, text }: ParagraphBlock): void {
  const row = [createTextFragments(flow.canvas, text, CONTENT_COLUMN, BODY_STYLE)];
  startBlock(flow, heading, getUnbrokenHeight(row));
  drawRow(flow, row);
}

function drawSignature(flow: PageFlow, { heading, caption, drawing }: SignatureBlock): void {
  const { document } = flow.canvas;
  const { width, height } = SIGNATURE_SIZE;
  startBlock(flow, heading, height + SIGNATURE_CAPTION_HEIGHT);
  document.lineWidth(0.75).roundedRect(CONTENT_COLUMN.x, flow.y, width, height, 6).stroke(RULE_COLOR);
  if (drawing) {
    const scale = Math.min(width / drawing.width, height / drawing.height);
    document.save().rect(CONTENT_COLUMN.x, flow.y, width, height).clip();
    document
      .translate(
        CONTENT_COLUMN.x + (width - drawing.width * scale) / 2,
        flow.y + (height - drawing.height * scale) / 2,
      )
      .scale(scale);
    document
      .lineWidth(1.4 / scale)
      .lineCap('round')
      .lineJoin('round')
      .path(drawing.svgPath)
      .stroke('black')
      .restore();
  }
  const captionArea = { ...CONTENT_COLUMN, y: flow.y + height + 4, height: SIGNATURE_CAPTION_HEIGHT - 4 };
  flow.y = captionArea.y + drawFittedText(flow.canvas, caption, captionArea, BODY_STYLE);
}

function drawSignOff(flow: PageFlow, { parties }: SignOffBlock): void {
  const { canvas } = flow;
  const columnPitch = (CONTENT_COLUMN.width + SIGN_OFF_GAP) / parties.length;
  const lineCount = Math.max(...parties.map(({ captions }) => captions.length));
  const height = HEADING_HEIGHT + lineCount * SIGN_OFF_LINE_PITCH;
  ensureSpace(flow, height);
  parties.forEach(({ heading, captions }, columnIndex) => {
    const column = { x: CONTENT_COLUMN.x + columnIndex * columnPitch, width: columnPitch - SIGN_OFF_GAP };
    drawFittedText(canvas, heading, { ...column, y: flow.y, height: HEADING_HEIGHT }, HEADING_STYLE);
    captions.forEach((caption, lineIndex) => {
      const y = flow.y + HEADING_HEIGHT + (lineIndex + 1) * SIGN_OFF_LINE_PITCH - SIGN_OFF_CAPTION_HEIGHT;
      drawRule(canvas, y - 3, { color: 'black', column });
      drawFittedText(
        canvas,
        caption.toUpperCase(),
        { ...column, y, height: SIGN_OFF_CAPTION_HEIGHT },
        CAPTION_STYLE,
      );
    });
  });
  flow.y += height;
}

function drawImage(flow: PageFlow, { heading, bytes }: ImageBlock): void {
  startBlock(flow, heading, IMAGE_HEIGHT);
  flow.canvas.document.image(Buffer.from(bytes), CONTENT_COLUMN.x, flow.y, {
    fit: [CONTENT_COLUMN.width, IMAGE_HEIGHT],
  });
  flow.y += IMAGE_HEIGHT;
}

export function drawBlock(flow: PageFlow, block: DocumentBlock): void {
  switch (block.type) {
    case 'facts':
      return drawFacts(flow, block);
    case 'table':
      return drawTable(flow, block);
    case 'paragraph':
      return drawParagraph(flow, block);
    case 'signature':
      return drawSignature(flow, block);
    case 'signOff':
      return drawSignOff(flow, block);
    case 'image':
      return drawImage(flow, block);
  }
}
