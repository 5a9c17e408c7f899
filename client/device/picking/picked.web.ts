import { fitPhoto } from "@tjd/core/media/photo";
import { ImageManipulator, type ImageRef } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";
import { color } from "@/constants/theme";
import type { StoredFile } from "@/sync/stored-file";

/** A browser may answer a request for the camera with any file, and does not say which it did. */
export const cameraSource: StoredFile["source"] = "unknown";

export async function readPicked(asset: { uri: string }): Promise<Uint8Array> {
  const response = await fetch(asset.uri);
  return new Uint8Array(await response.arrayBuffer());
}

export async function withFittedImage<Result>(
  asset: ImagePickerAsset,
  consume: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const size = fitPhoto(asset);
  const context = ImageManipulator.manipulate(asset.uri);
  if (size.width !== asset.width) context.resize(size);
  // JPEG has no transparency, and a canvas would fill it with black.
  const image = await context.extent({ ...size, backgroundColor: color.page }).renderAsync();
  try {
    return await consume(image);
  } finally {
    // The web's image holds a lossless copy behind an address that the library never frees.
    if ("uri" in image) URL.revokeObjectURL(String(image.uri));
    URL.revokeObjectURL(asset.uri);
  }
}
