import type { FileSource, FileType } from "@tjd/core/contracts/media";
import { flag, instant, integer, nullable, ref, table, text } from "../table";
import { positionColumns } from "./columns";

export const mediaTables = {
  /** A row with no SHA-256 stands in for a file that its device could not upload. */
  media: table({
    key: text(),
    orgId: ref("organisations"),
    uploaderId: ref("users"),
    type: nullable(text<FileType>()),
    bytes: nullable(integer()),
    sha256: nullable(text()),
    missingReason: nullable(text()),
    name: text(),
    takenAt: nullable(instant()),
    ...positionColumns,
    source: text<FileSource>(),
    passwordProtected: flag(),
    receivedAt: instant(),
    /** When it arrived, until the sweep has seen it attached. */
    looseSince: nullable(instant()),
  })
    .keyedBy("key")
    .index("byHash", ["sha256", "orgId"])
    .index("byUploader", ["uploaderId", "receivedAt"])
    .index("loose", ["uploaderId", "looseSince"], '"looseSince" is not null'),
  /** Bytes that are being taken out of the store, or lately were. */
  fileRemovals: table({ sha256: text(), startedAt: instant(), isDone: flag() })
    .keyedBy("sha256")
    .index("byStart", ["startedAt"]),
  /** A file may be read by whoever may read a record that it is attached to. */
  attachments: table({ key: ref("media"), subjectKind: text(), subjectId: text() }).keyedBy(
    "key",
    "subjectKind",
    "subjectId",
  ),
};
