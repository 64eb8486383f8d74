import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

const MAX_PHOTO_SIDE_PX = 1_280;
const JPEG_QUALITY = 0.7;

async function compressPhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PX) {
    context.resize(width > height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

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
  return asset ? compressPhoto(asset) : null;
}
