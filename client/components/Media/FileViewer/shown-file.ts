import type { FileFacts } from "@tjd/core/contracts/media";
import type { StoredFile } from "@/sync/stored-file";

/** A file's key, with as many of its facts as are at hand. A `StoredFile` is one. */
export type ShownFile = Partial<Omit<FileFacts, "key">> & {
  key: string;
  position?: StoredFile["position"];
  /** What the file shows, such as the checklist item that it was taken for. */
  about?: string;
  /** Something that the viewer should weigh, such as "Used on another load". */
  warning?: string;
};

export const isPdf = (file: ShownFile): boolean => file.type === "application/pdf";
