import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

const JPEG_QUALITY = 0.7;

/** Resolves to the temporary URI of a copy whose longer side is at most `maxSidePx`. */
export async function compressPhoto(
  { uri, width, height }: ImagePickerAsset,
  maxSidePx: number,
  format = SaveFormat.JPEG,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxSidePx)
    context.resize(width > height ? { width: maxSidePx } : { height: maxSidePx });
  const image = await context.renderAsync();
  return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
}
