import {
  GpsBatchReceipt,
  NewGpsBatch,
  NewNoticeAnswer,
  NoticeAnswer,
} from "@tjd/core/contracts/gps";
import { route, writeRoute, type Route } from "../http/route";
import { batchCapturedAt, storeBatch } from "./batches";
import { answerNotice } from "./notice";

export const gpsRoutes: Route[] = [
  route({
    method: "POST",
    url: "/gps-batches",
    summary:
      "Store a shift's points, in any order. Repeats are harmless, and bad points are marked",
    access: ["drive"],
    body: NewGpsBatch,
    answer: GpsBatchReceipt,
    capturedAt: batchCapturedAt,
    handle: (read, { body }) => storeBatch(read, body),
  }),
  writeRoute({
    method: "POST",
    url: "/tracking-notice-answers",
    summary: "Accept or decline the location tracking notice",
    access: ["drive"],
    body: NewNoticeAnswer,
    answer: NoticeAnswer,
    evidence: ({ at }) => ({ kind: "tracking notice answer", at }),
    handle: (write, { body }) => answerNotice(write, body),
  }),
];
