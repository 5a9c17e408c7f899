import { NOTICE_VERSION } from "@tjd/core/gps/tracking";
import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { t } from "@/locales/en/location";
import { enqueue } from "@/stores/outbox";
import { answerNotice } from "@/sync/operations/gps";

export async function recordAnswer(accepted: boolean): Promise<void> {
  const label = t(accepted ? "notice.acceptedLabel" : "notice.declinedLabel");
  await enqueue(
    answerNotice,
    { id: newId(), version: NOTICE_VERSION, accepted, at: nowIso() },
    label,
  );
}
