import { SECOND } from "@tjd/core/time/units";
import type { Viewable } from "./types";

/** An image that has just left the page may still be loading from its address. */
const RELEASE_AFTER_MS = 5 * SECOND;

export function makeViewable(bytes: Uint8Array, type: string): Viewable {
  const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type }));
  return { uri, release: () => void setTimeout(() => URL.revokeObjectURL(uri), RELEASE_AFTER_MS) };
}
