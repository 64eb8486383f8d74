import { SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { showErrorToast } from '@/lib/showErrorToast';
import { showToast } from '@/lib/toast';

import { compressPhoto } from './compressPhoto';
import type { UploadFile } from './types';

export type PhotoSource = 'camera' | 'library';

async function requestCameraAccess(): Promise<boolean> {
  if ((await requestCameraPermissionsAsync()).granted) return true;
  showToast({
    type: 'error',
    title: 'Camera access is off',
    action: { label: 'Open settings', onPress: () => void openSettings().catch(showErrorToast) },
  });
  return false;
}

/** Resolves to null when the user cancels. */
async function launchPicker(source: PhotoSource): Promise<ImagePickerAsset | null> {
  const { assets } = await (source === 'camera' ? launchCameraAsync() : launchImageLibraryAsync());
  return assets?.[0] ?? null;
}

/**
 * Opens the camera or, without permission for it, the photo library. Resolves to the temporary URI of a JPEG
 * scaled down to `maxSidePx`, or to null when the user cancels.
 */
export async function takePhoto(maxSidePx: number): Promise<string | null> {
  const asset = await launchPicker((await requestCameraPermissionsAsync()).granted ? 'camera' : 'library');
  return asset && compressPhoto(asset, maxSidePx);
}

/** Takes or picks a photo and scales it down to `maxSidePx`. Resolves to null when the user cancels. */
export async function pickPhoto(source: PhotoSource, maxSidePx: number): Promise<UploadFile | null> {
  if (source === 'camera' && !(await requestCameraAccess())) return null;
  const asset = await launchPicker(source);
  if (!asset) return null;

  // JPEG would turn a transparent background black.
  const format = /png|webp/.test(asset.mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  const uri = await compressPhoto(asset, maxSidePx, format);
  const content = Platform.OS === 'web' ? await (await fetch(uri)).blob() : { uri, type: `image/${format}` };
  return { name: `photo.${format}`, byteCount: null, content };
}
