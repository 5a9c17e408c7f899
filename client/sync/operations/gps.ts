import { gpsApi, type NoticeAnswer } from "@tjd/core/contracts/gps";
import { callTo } from "../api/call";
import { defineOperation, type Operation } from "../operation";

export const answerNotice = defineOperation<Omit<NoticeAnswer, "userId">>({
  name: "tracking.answer-notice.v1",
  request: (body) => callTo(gpsApi.answerNotice, { body }),
  subject: () => "tracking-notice",
  apply: (workset, answer) => ({
    ...workset,
    tracking: { ...workset.tracking, notice: { ...answer, userId: workset.user.id } },
  }),
});

export const operations: Operation[] = [answerNotice];
