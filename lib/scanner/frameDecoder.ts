import { Asset } from 'expo-asset';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';

import type { Scan } from '@/domain/barcodes/scan';

import type { CameraFrame, DecoderReply, DecoderRequest } from './frameDecoder.worker';

type FrameDecoder = (frame: CameraFrame) => Promise<Scan[]>;

let decoderPromise: Promise<FrameDecoder> | null = null;

/** Each request has its own channel, so that a closed camera's last frame never reaches the next camera. */
function sendRequest(worker: Worker, request: DecoderRequest): Promise<Scan[]> {
  const { port1: receivingPort, port2: replyPort } = new MessageChannel();
  return new Promise<Scan[]>((resolve, reject) => {
    worker.onerror = () => reject(new Error('frame decoder worker failed to load'));
    receivingPort.onmessage = ({ data: reply }: MessageEvent<DecoderReply>) =>
      'scans' in reply ? resolve(reply.scans) : reject(new Error(reply.errorMessage));
    worker.postMessage(request, 'frame' in request ? [replyPort, request.frame] : [replyPort]);
  }).finally(() => receivingPort.close());
}

async function startFrameDecoder(): Promise<FrameDecoder> {
  const worker = new Worker(new URL('./frameDecoder.worker', window.location.href));

  function discardWorker(error: unknown): never {
    worker.terminate();
    decoderPromise = null;
    throw error;
  }

  const wasmUrl = new URL(Asset.fromModule(decoderWasm).uri, window.location.href).href;
  await sendRequest(worker, { wasmUrl }).catch(discardWorker);
  return (frame) => sendRequest(worker, { frame }).catch(discardWorker);
}

/** Returns the page's one decoder, which needs no connection once started. After a failure it starts a new one. */
export function loadFrameDecoder(): Promise<FrameDecoder> {
  decoderPromise ??= startFrameDecoder();
  return decoderPromise;
}
