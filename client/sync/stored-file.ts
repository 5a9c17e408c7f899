export type StoredFileType = "image/jpeg" | "image/png" | "application/pdf";

/** A photo, signature or PDF that `keepFile` has copied to lasting storage. */
export interface StoredFile {
  /** Made on the device. The server stores the file under the same key. */
  key: string;
  type: StoredFileType;
  name: string;
  bytes: number;
  /** ISO 8601. */
  takenAt: string;
  position: { lat: number; lng: number; accuracyM?: number | null } | null;
  source: "camera" | "library" | "unknown";
}

export function keysOf(files: readonly StoredFile[]): string[] {
  return files.map((file) => file.key);
}
