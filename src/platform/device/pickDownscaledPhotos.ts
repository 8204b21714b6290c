import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

async function downscalePhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return result.uri;
}

/** Opens the system photo picker, which needs no permission, and returns temporary JPEG URIs. */
export async function pickDownscaledPhotos(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  const uris: string[] = [];
  // One at a time, because a decoded photo takes tens of megabytes. Older pickers ignore the limit.
  for (const asset of (assets ?? []).slice(0, limit)) uris.push(await downscalePhoto(asset));
  return uris;
}
