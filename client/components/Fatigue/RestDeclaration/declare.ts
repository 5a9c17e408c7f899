import { iso } from "@tjd/core/time/iso";
import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { t } from "@/locales/en/fatigue";
import { enqueue } from "@/stores/outbox";
import { toast } from "@/stores/toast";
import { declareRest } from "@/sync/operations/fatigue";

export interface OtherWork {
  startAt: string;
  endAt: string;
}

/** Records that the time since `from` was rest, apart from this work. */
export async function declare(from: number, work: OtherWork[]): Promise<void> {
  const declaration = {
    id: newId(),
    startAt: iso(from),
    endAt: nowIso(),
    work: work.map(({ startAt, endAt }) => ({ id: newId(), startAt, endAt })),
  };
  await enqueue(declareRest, declaration, t("outbox.declaration"));
  toast.success(t("declare.saved"));
}
