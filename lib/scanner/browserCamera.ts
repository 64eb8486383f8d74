import { delay } from 'es-toolkit';

import type { Scan } from '@/domain/barcodes/scan';

import { loadFrameDecoder } from './frameDecoder';
import type { CameraFrame } from './frameDecoder.worker';

const MIN_FRAME_INTERVAL_MS = 100;

/** Opens the back camera, at a resolution that resolves a carrier's long barcode, until `signal` aborts. */
export async function openCameraTrack(signal: AbortSignal): Promise<MediaStreamTrack> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1280, height: 720 },
  });
  const [track] = stream.getVideoTracks();
  if (!track) throw new Error('getUserMedia returned a stream without a video track');
  if (signal.aborted) track.stop();
  signal.throwIfAborted();
  signal.addEventListener('abort', () => track.stop());
  return track;
}

export function hasTorch(track: MediaStreamTrack): boolean {
  return 'torch' in track.getSettings();
}

export function setTorch(track: MediaStreamTrack, isOn: boolean): Promise<void> {
  const constraints: MediaTrackConstraintSet & { torch: boolean } = { torch: isOn };
  return track.applyConstraints({ advanced: [constraints] });
}

/** A `VideoFrame` copies no pixels on the UI thread, but not every browser has it. */
async function captureFrame(video: HTMLVideoElement): Promise<CameraFrame> {
  return typeof VideoFrame === 'undefined' ? await createImageBitmap(video) : new VideoFrame(video);
}

/** Decodes the frames of `video` in a worker until `signal` aborts. Rejects when decoding fails. */
export async function decodeVideoFrames(
  video: HTMLVideoElement,
  onFrame: (scans: Scan[]) => void,
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted();
  const decodeFrame = await loadFrameDecoder();

  while (!signal.aborted) {
    const frameInterval = delay(MIN_FRAME_INTERVAL_MS);
    if (video.readyState >= video.HAVE_CURRENT_DATA) {
      const scans = await decodeFrame(await captureFrame(video));
      if (!signal.aborted) onFrame(scans);
    }
    await frameInterval;
  }
}
