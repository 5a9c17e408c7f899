import { MINUTE } from "@tjd/core/time/units";

/** Gives a file to the user, as a download. */
export async function handOver(
  content: string | Uint8Array<ArrayBuffer>,
  fileName: string,
  mimeType: string,
): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
