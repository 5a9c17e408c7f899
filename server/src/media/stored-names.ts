export type FileSize = "full" | "thumbnail";

/** Files are stored by their hash, so no upload can overwrite another's bytes. Only images have a thumbnail. */
export function storedName(sha256: string, size: FileSize): string {
  return size === "full" ? sha256 : `${sha256}.thumb`;
}
