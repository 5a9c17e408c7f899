import { heldWorkApi, type HeldRecord } from "@tjd/core/contracts/held-work";
import { writeToServer } from "@/hooks/server/writes";
import { t } from "@/locales/en/held-work";
import { askReason, confirm } from "@/stores/questions";
import { toast } from "@/stores/toast";

const idsOf = (records: HeldRecord[]): string[] => records.map(({ id }) => id);
const namingOf = (records: HeldRecord[]) => ({ count: records.length, name: records[0]!.userName });

export async function accept(records: HeldRecord[]): Promise<void> {
  const isSure = await confirm({
    title: t("acceptTitle", namingOf(records)),
    message: t("acceptMessage"),
    confirmLabel: t("accept"),
  });
  if (!isSure) return;
  const { items } = await writeToServer(heldWorkApi.decide, {
    body: { ids: idsOf(records), decision: "accepted" },
  });
  const refused = items.filter(({ outcome }) => outcome !== "accepted").length;
  if (refused > 0) toast.warning(t("someRefused", { count: refused }));
  else toast.success(t("accepted", { count: items.length }));
}

export async function setAside(records: HeldRecord[]): Promise<void> {
  const isDone = await askReason({
    title: t("setAsideTitle", namingOf(records)),
    message: t("setAsideMessage"),
    confirmLabel: t("setAside"),
    danger: true,
    onSubmit: (reason) =>
      writeToServer(heldWorkApi.decide, {
        body: { ids: idsOf(records), decision: "set_aside", reason },
      }),
  });
  if (isDone) toast.success(t("wasSetAside", { count: records.length }));
}
