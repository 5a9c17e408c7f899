import { instant, integer, ref, table, text } from "../../table";

export const mediaTables = {
  media: table(
    {
      key: text(),
      orgId: ref("organisations"),
      uploaderId: ref("users"),
      type: text(),
      bytes: integer(),
      sha256: text(),
      receivedAt: instant(),
    },
    { primaryKey: ["key"] },
  ),
  /** A file may be read by whoever may read a record that it is attached to. */
  attachments: table(
    { key: ref("media"), subjectKind: text(), subjectId: text() },
    { primaryKey: ["key", "subjectKind", "subjectId"] },
  ),
};
