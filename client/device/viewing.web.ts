import type { Viewable } from "./viewing";

export function makeViewable(bytes: Uint8Array, type: string): Viewable {
  const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
