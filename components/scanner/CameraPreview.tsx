import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { logError } from '@/lib/logError';

import type { CameraPreviewProps } from './CameraPreviewProps';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'code128',
    'code39',
    'code93',
    'datamatrix',
    'ean13',
    'ean8',
    'itf14',
    'qr',
    'upc_a',
    'upc_e',
  ],
};

/** expo-camera reports no empty frames, so a timer supplies them. It stalls when scan events do. */
const EMPTY_FRAME_INTERVAL_MS = 350;

/** Android's permission dialog backgrounds the app, which remounts the preview; it must not ask again. */
let hasRequestedPermission = false;

export function CameraPreview({ isTorchOn, onFrame, onStatusChange }: CameraPreviewProps): ReactNode {
  const [permission, requestPermission] = useCameraPermissions();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!permission) return;
    const canRequest = !permission.granted && permission.canAskAgain && !hasRequestedPermission;
    onStatusChange({ state: permission.granted || canRequest ? 'starting' : 'denied' });
    if (!canRequest) return;
    hasRequestedPermission = true;
    requestPermission().catch(logError);
  }, [onStatusChange, permission, requestPermission]);

  useEffect(() => {
    if (!isReady) return undefined;
    const intervalId = setInterval(() => onFrame([]), EMPTY_FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isReady, onFrame]);

  function handleCameraReady(): void {
    setIsReady(true);
    onStatusChange({ state: 'running', hasTorch: true });
  }

  if (!permission?.granted) return null;
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android, `data` is a display value and `raw` the encoded text.
      onBarcodeScanned={({ raw, data, type }) => onFrame([{ text: raw ?? data, symbology: type }])}
      onCameraReady={handleCameraReady}
      onMountError={() => onStatusChange({ state: 'unavailable' })}
      style={StyleSheet.absoluteFill}
    />
  );
}
