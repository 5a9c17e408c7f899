import { api } from "@/config/api";
import { keysOf, type StoredFile } from "@/sync/stored-file";

/** Sends an office form's files ahead of its record. Sending one again stores nothing new. */
export async function uploadFiles(files: readonly StoredFile[]): Promise<string[]> {
  for (const file of files) await api.upload(file);
  return keysOf(files);
}
