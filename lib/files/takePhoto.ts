import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { compressPhoto } from './compressPhoto';

const MAX_PHOTO_SIDE_PX = 1_280;

/**
 * Opens the camera or, without permission for it, the photo library. Resolves to the temporary URI of a
 * small JPEG, or to null when the user cancels.
 */
export async function takePhoto(): Promise<string | null> {
  const { granted: isGranted } = await requestCameraPermissionsAsync();
  const { assets } = await (isGranted ? launchCameraAsync : launchImageLibraryAsync)({
    mediaTypes: 'images',
  });
  const [asset] = assets ?? [];
  return asset ? compressPhoto(asset, MAX_PHOTO_SIDE_PX) : null;
}
