import { type CSSProperties, type ReactNode, useEffect, useRef, useState } from 'react';

import { logError } from '@/lib/logError';
import { decodeVideoFrames, hasTorch, openCameraTrack, setTorch } from '@/lib/scanner/browserCamera';

import type { CameraPreviewProps } from './CameraPreviewProps';

/**
 * Uses the browser's camera API directly. expo-camera's web view decodes on the UI thread, reports no
 * empty frames, and leaves the camera on when it unmounts during start-up.
 */
export function CameraPreview({ isTorchOn, onFrame, onStatusChange }: CameraPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);

  useEffect(() => {
    const controller = new AbortController();

    function handleFailure(error: unknown): void {
      if (controller.signal.aborted) return;
      controller.abort();
      const errorName = error instanceof DOMException ? error.name : null;
      const isDenied = errorName === 'NotAllowedError';
      // A denied permission and a computer without a camera are expected states, which the panel shows.
      if (!isDenied && errorName !== 'NotFoundError') logError(error);
      onStatusChange({ state: isDenied ? 'denied' : 'unavailable' });
    }

    async function runCamera(video: HTMLVideoElement): Promise<void> {
      const openedTrack = await openCameraTrack(controller.signal);
      openedTrack.addEventListener('ended', () => handleFailure(new Error('camera track ended')));
      video.srcObject = new MediaStream([openedTrack]);
      setTrack(openedTrack);
      onStatusChange({ state: 'running', hasTorch: hasTorch(openedTrack) });
      await video.play();
      await decodeVideoFrames(video, onFrame, controller.signal);
    }

    if (videoRef.current) runCamera(videoRef.current).catch(handleFailure);
    return () => controller.abort();
  }, [onFrame, onStatusChange]);

  useEffect(() => {
    if (track && hasTorch(track)) setTorch(track, isTorchOn).catch(logError);
  }, [isTorchOn, track]);

  const isFacingUser = track?.getSettings().facingMode === 'user';
  return (
    <video
      ref={videoRef}
      aria-hidden
      muted
      playsInline
      style={isFacingUser ? mirroredVideoStyle : videoStyle}
    />
  );
}

const videoStyle: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
const mirroredVideoStyle: CSSProperties = { ...videoStyle, transform: 'scaleX(-1)' };
