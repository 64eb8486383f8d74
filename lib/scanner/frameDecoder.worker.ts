import { BarcodeDetector, type BarcodeFormat, prepareZXingModule } from 'barcode-detector/ponyfill';

import type { Scan } from '@/domain/barcodes/scan';

export type CameraFrame = VideoFrame | ImageBitmap;
export type DecoderRequest = { wasmUrl: string } | { frame: CameraFrame };
export type DecoderReply = { scans: Scan[] } | { errorMessage: string };

/** The values are expo-camera's names, so that a scan looks the same on every platform. */
const SYMBOLOGIES_BY_FORMAT = new Map<BarcodeFormat, string>([
  ['code_128', 'code128'],
  ['code_39', 'code39'],
  ['code_93', 'code93'],
  ['data_matrix', 'datamatrix'],
  ['ean_13', 'ean13'],
  ['ean_8', 'ean8'],
  ['itf', 'itf14'],
  ['qr_code', 'qr'],
  ['upc_a', 'upc_a'],
  ['upc_e', 'upc_e'],
]);

let detector: BarcodeDetector | undefined;

/** Crops a portrait frame to its central square, because the viewfinder hides the rest. */
function cropFrame(frame: CameraFrame): Promise<ImageBitmap> {
  const { width, height } =
    'displayWidth' in frame ? { width: frame.displayWidth, height: frame.displayHeight } : frame;
  const croppedHeight = Math.min(width, height);
  return createImageBitmap(frame, 0, (height - croppedHeight) / 2, width, croppedHeight);
}

async function handleRequest(request: DecoderRequest): Promise<Scan[]> {
  if ('wasmUrl' in request) {
    // Without `locateFile`, the library downloads its WebAssembly module from a public CDN.
    await prepareZXingModule({ overrides: { locateFile: () => request.wasmUrl }, fireImmediately: true });
    return [];
  }
  detector ??= new BarcodeDetector({ formats: [...SYMBOLOGIES_BY_FORMAT.keys()] });
  const image = await cropFrame(request.frame).finally(() => request.frame.close());
  const barcodes = await detector.detect(image).finally(() => image.close());
  return barcodes.map(({ rawValue, format }) => ({
    text: rawValue,
    symbology: SYMBOLOGIES_BY_FORMAT.get(format),
  }));
}

self.addEventListener('message', ({ data: request, ports: [replyPort] }: MessageEvent<DecoderRequest>) => {
  handleRequest(request).then(
    (scans) => replyPort?.postMessage({ scans } satisfies DecoderReply),
    (error: unknown) => replyPort?.postMessage({ errorMessage: String(error) } satisfies DecoderReply),
  );
});
