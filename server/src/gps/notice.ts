import type { NewNoticeAnswer, NoticeAnswer } from "@tjd/core/contracts/gps";
import { iso } from "@tjd/core/time/iso";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import { toFlag } from "../db/table";
import type { Write } from "../http/context";
import { receiptOf } from "../http/device-receipt";
import { insertNoticeAnswer } from "./tracking-queries";

/** It also goes in the audit log, where the firm can show who agreed to be tracked, and when. */
export async function answerNotice(
  write: Write,
  { id = newId(), version, accepted, at }: z.output<typeof NewNoticeAnswer>,
): Promise<NoticeAnswer> {
  const answer = { id, userId: write.caller.id, version };
  await insertNoticeAnswer(write.db, {
    ...answer,
    accepted: toFlag(accepted),
    at,
    ...receiptOf(write, at),
  });
  await audit(write, {
    action: accepted ? "accepted" : "declined",
    subjectKind: "tracking notice",
    subjectId: write.caller.id,
    after: { noticeVersion: version, at: iso(at) },
  });
  return { ...answer, accepted, at: iso(at) };
}
