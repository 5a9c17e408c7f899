import { fitPhoto } from "@tjd/core/media/photo";
import { File } from "expo-file-system";
import { ImageManipulator, type ImageRef } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";
import type { StoredFile } from "@/sync/stored-file";

export const cameraSource: StoredFile["source"] = "camera";

export function readPicked(asset: { uri: string }): Promise<Uint8Array> {
  return new File(asset.uri).bytes();
}

/** Decodes a photo upright at the size that is kept, and lends it to `consume`. */
export async function withFittedImage<Result>(
  asset: ImagePickerAsset,
  consume: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(asset.uri);
  // The decoded image is upright, which the size reported by a picker need not be.
  const upright = await context.renderAsync();
  const image = await context.resize(fitPhoto(upright)).renderAsync();
  try {
    return await consume(image);
  } finally {
    for (const shared of [image, upright, context]) shared.release();
  }
}
