import { api } from "@/config/api";
import { saveFile } from "@/device/sharing";
import type { Call } from "@/sync/api/call";
import { keysOf, type StoredFile } from "@/sync/stored-file";

/** Sends an office form's files ahead of its record. Sending one again stores nothing new. */
export async function uploadFiles(files: readonly StoredFile[]): Promise<string[]> {
  for (const file of files) await api.upload(file);
  return keysOf(files);
}

/** Fetches a file from the API and hands it to the user. */
export async function saveDownload(
  call: Call,
  fileName: string,
  onProgress?: (receivedBytes: number) => void,
): Promise<void> {
  const { bytes, type } = await api.bytes(call, onProgress);
  await saveFile(bytes, fileName, type.replace(/;.*/, ""));
}
