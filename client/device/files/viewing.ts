import { File, Paths } from "expo-file-system";
import { newId } from "@/device/ids";
import type { Viewable } from "./types";

/** Gives downloaded bytes an address that an image or a PDF viewer can open, until released. */
export function makeViewable(bytes: Uint8Array, type: string): Viewable {
  // Viewers choose how to draw a local file by its extension.
  const file = new File(Paths.cache, `view-${newId()}.${type.split("/")[1]}`);
  file.write(bytes);
  return {
    uri: file.uri,
    release() {
      if (file.exists) file.delete();
    },
  };
}
