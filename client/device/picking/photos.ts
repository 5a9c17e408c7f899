import { isCutImage, PHOTO_JPEG_QUALITY } from "@tjd/core/media/photo";
import { SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { keepFile } from "@/device/files";
import { lastPosition } from "@/device/location/last-position";
import { storage } from "@/device/storage";
import { t } from "@/locales/en/media";
import type { StoredFile } from "@/sync/stored-file";
import { failedPicking, keepEach, type Picking } from ".";
import { cameraSource, readPicked, withFittedImage } from "./picked";

/** Above the largest phone cameras' usual output, and below what exhausts a phone's memory. */
const MOST_MEGAPIXELS = 110;
const CAMERA_FIELD_KEY = "camera-field";
const IMAGES: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

type Source = StoredFile["source"];

/** Upright, fitted and re-encoded, which also leaves the embedded metadata behind. */
async function keepPhoto(asset: ImagePicker.ImagePickerAsset, source: Source): Promise<StoredFile> {
  const name = asset.fileName ?? t("photo");
  if (asset.width * asset.height > MOST_MEGAPIXELS * 1e6) {
    throw new Error(t("problem.tooManyPixels", { name, megapixels: MOST_MEGAPIXELS }));
  }
  if (source !== "camera" && isCutImage(await readPicked(asset))) {
    throw new Error(t("problem.cut", { name }));
  }
  const { uri } = await withFittedImage(asset, (image) =>
    image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY }),
  ).catch(() => {
    throw new Error(t("problem.unreadable", { name }));
  });
  const jpegName = `${name.replace(/\.\w+$/, "")}.jpg`;
  return keepFile({ uri, type: "image/jpeg", name: jpegName, source, position: lastPosition() });
}

async function keepPhotos(
  picker: Promise<ImagePicker.ImagePickerResult>,
  source: Source,
  room: number,
): Promise<Picking> {
  // A browser's picker rejects a file whose type it does not know, which HEIC often is.
  const result = await picker.catch(() => null);
  if (!result) return failedPicking(t("problem.unreadable", { name: t("problem.thatFile") }));
  return keepEach(result.assets ?? [], room, (asset) => keepPhoto(asset, source));
}

/** `field` names who asked, in case Android ends the app while the camera is open. */
export async function takePhoto(field: string): Promise<Picking> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return failedPicking(t("problem.cameraDenied"));
  await storage.setItem(CAMERA_FIELD_KEY, field);
  const camera = ImagePicker.launchCameraAsync({
    ...IMAGES,
    cameraType: ImagePicker.CameraType.back,
  });
  return keepPhotos(camera, cameraSource, 1);
}

export function choosePhotos(room: number): Promise<Picking> {
  const library = ImagePicker.launchImageLibraryAsync({
    ...IMAGES,
    allowsMultipleSelection: room > 1,
    selectionLimit: room,
  });
  return keepPhotos(library, "library", room);
}

/** The photo that this field was waiting for when Android ended the app, if there is one. */
export async function recoverPhoto(field: string): Promise<Picking | null> {
  if ((await storage.getItem(CAMERA_FIELD_KEY)) !== field) return null;
  const pending = await ImagePicker.getPendingResultAsync();
  return pending && "assets" in pending ? keepPhotos(Promise.resolve(pending), "camera", 1) : null;
}
