import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import bwipjs from 'bwip-js';

import { rasterizePdfPage } from './pdf';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const BLACK_LUMA = 16;
const WHITE_LUMA = 235;
const NEUTRAL_CHROMA = 128;
const LINEAR_BARCODE_HEIGHT = 160;
const QUIET_ZONE_MODULES = 24;

/** bwip-js encoder names, by the symbology names that the camera reports. */
const ENCODERS = {
  code128: 'code128',
  code39: 'code39',
  datamatrix: 'datamatrix',
  ean13: 'ean13',
  ean8: 'ean8',
  gs1_128: 'gs1-128',
  itf14: 'itf14',
  qr: 'qrcode',
  upc_a: 'upca',
  upc_e: 'upce',
};

export function getCameraLaunchArguments(filePath: string) {
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${filePath}`];
}

function createBarcodeImage(text, symbology) {
  const [symbol] = bwipjs.raw({ bcid: ENCODERS[symbology], text });
  if ('sbs' in symbol) {
    const modules = symbol.sbs.flatMap((runLength, index) => Array(runLength).fill(index % 2 === 0));
    const scale = Math.min(4, Math.floor(FRAME_WIDTH / (modules.length + QUIET_ZONE_MODULES)));
    if (scale === 0) throw new Error(`${symbology} symbol of text "${text}" exceeds the frame width`);
    return {
      width: modules.length * scale,
      height: LINEAR_BARCODE_HEIGHT,
      getLuma: (x) => (modules[Math.floor(x / scale)] ? BLACK_LUMA : WHITE_LUMA),
    };
  }
  const scale = 6;
  return {
    width: symbol.pixx * scale,
    height: symbol.pixy * scale,
    getLuma: (x, y) =>
      symbol.pixs[Math.floor(y / scale) * symbol.pixx + Math.floor(x / scale)] ? BLACK_LUMA : WHITE_LUMA,
  };
}

async function createPdfPageImage(pdfBytes, pageIndex) {
  const pageSize = await rasterizePdfPage(pdfBytes, pageIndex, 72);
  const isPortrait = pageSize.height > pageSize.width;
  const [longSide, shortSide] = isPortrait
    ? [pageSize.height, pageSize.width]
    : [pageSize.width, pageSize.height];
  const dpi = Math.floor(72 * Math.min(FRAME_WIDTH / longSide, FRAME_HEIGHT / shortSide));
  const { width, height, data } = await rasterizePdfPage(pdfBytes, pageIndex, dpi);
  const getLuma = (x, y) => BLACK_LUMA + (data[(y * width + x) * 4 + 1] * (WHITE_LUMA - BLACK_LUMA)) / 255;
  // A portrait page is rotated so that it fills the landscape frame.
  return isPortrait
    ? { width: height, height: width, getLuma: (x, y) => getLuma(width - 1 - y, x) }
    : { width, height, getLuma };
}

/** Controls the one-frame video that Chromium loops as its camera. Starts with an empty frame. */
export function createFakeCamera(filePath: string) {
  function writeFrame({ width, height, getLuma }) {
    const lumaPlane = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, WHITE_LUMA);
    const left = Math.floor((FRAME_WIDTH - width) / 2);
    const top = Math.floor((FRAME_HEIGHT - height) / 2);
    for (let y = 0; y < height; y += 1) {
      for (let x = 0; x < width; x += 1) lumaPlane[(top + y) * FRAME_WIDTH + left + x] = getLuma(x, y);
    }
    const header = Buffer.from(`YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
    const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA);
    // Chromium keeps the file open, so it is overwritten without truncation or renaming.
    writeFileSync(filePath, Buffer.concat([header, lumaPlane, chromaPlanes]), {
      flag: existsSync(filePath) ? 'r+' : 'w',
    });
  }

  function clearFrame() {
    writeFrame({ width: 0, height: 0, getLuma: () => WHITE_LUMA });
  }

  mkdirSync(path.dirname(filePath), { recursive: true });
  clearFrame();

  return {
    clearFrame,
    showBarcode(text: string, symbology: keyof typeof ENCODERS = 'code128') {
      writeFrame(createBarcodeImage(text, symbology));
    },
    async showPdfPage(pdfBytes: Uint8Array, pageIndex: number) {
      writeFrame(await createPdfPageImage(pdfBytes, pageIndex));
    },
  };
}

export type FakeCamera = ReturnType<typeof createFakeCamera>;
