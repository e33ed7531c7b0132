import { MAX_PHOTO_DIMENSION } from '@podyezd/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoOrigin = 'camera' | 'library';

const JPEG_QUALITY = 0.8;

/** Resolves to null when camera permission is denied, and to no assets when the user cancels. */
export async function pickImages(
  origin: PhotoOrigin,
  maxCount: number,
): Promise<ImagePicker.ImagePickerAsset[] | null> {
  if (origin === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? ((await ImagePicker.launchCameraAsync()).assets ?? []) : null;
  }
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return assets?.slice(0, maxCount) ?? [];
}

/** Also converts HEIC, which the server cannot read. Returns the JPEG's local URI. */
export async function downscalePhoto({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_DIMENSION) {
    context.resize(
      width > height ? { width: MAX_PHOTO_DIMENSION } : { height: MAX_PHOTO_DIMENSION },
    );
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
