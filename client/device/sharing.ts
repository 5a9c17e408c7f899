import { api } from "@/config/api";
import { handOver } from "./hand-over";

/**
 * File names are made from what users typed, such as a report's name. expo-file-system leaves
 * square brackets unescaped, and Android then rejects the address.
 */
const safeName = (fileName: string): string =>
  fileName.replace(/[\\/:*?"<>|#%[\]\s]+/g, " ").replace(/^[. ]+/, "");

/** Fetches a file from the API and hands it to the user. */
export async function saveDownload(
  path: string,
  fileName: string,
  onProgress?: (receivedBytes: number) => void,
): Promise<void> {
  const { bytes, type } = await api.bytes(path, onProgress);
  await handOver(bytes, safeName(fileName), type.replace(/;.*/, ""));
}

export function saveText(text: string, fileName: string, mimeType: string): Promise<void> {
  return handOver(text, safeName(fileName), mimeType);
}
