import { documentName } from "@tjd/core/compliance/kinds";
import { complianceApi, type ComplianceItem } from "@tjd/core/contracts/compliance";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/compliance-office";
import { askReason } from "@/stores/questions";
import { toast } from "@/stores/toast";

export default function WithdrawButton({
  item,
  onDone,
}: {
  item: ComplianceItem;
  onDone(): void;
}): ReactNode {
  const t = useText();
  const name = t("expiring.row", { name: documentName(item), subject: item.subjectName });
  const ask = (): void =>
    void askReason({
      title: t("withdraw.title", { name }),
      message: t("withdraw.message"),
      choices: [t(`withdraw.wrong.${item.subjectType}`), t("withdraw.wrong.date")],
      confirmLabel: t("withdraw.confirm"),
      danger: true,
      async onSubmit(reason) {
        await writeToServer(complianceApi.withdraw, { body: { itemId: item.id, reason } });
        toast.success(t("status.withdrawn"));
        onDone();
      },
    });
  return <Button label={t("withdraw.open")} icon="undo" variant="quiet" onPress={ask} />;
}
