import { documentName } from "@tjd/core/compliance/kinds";
import {
  complianceApi,
  type ComplianceItem,
  type RenewalDecision,
} from "@tjd/core/contracts/compliance";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import ButtonPair from "@/components/ButtonPair";
import { dueText } from "@/components/Compliance/ExpiringDocuments/due-text";
import Facts from "@/components/Facts";
import Sheet from "@/components/Sheet";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/compliance-office";
import { askReason } from "@/stores/questions";
import DocumentFacts from "./document-facts";
import LicenceEffects from "./licence-effects";
import { useOnFile } from "./use-on-file";
import WithdrawButton from "./withdraw-button";

interface ItemViewProps {
  item: ComplianceItem;
  /** Offers to decide on a driver's renewal, or to withdraw an archived item. */
  mayEdit: boolean;
  onClose(): void;
}

export default function ItemView({ item, mayEdit, onClose }: ItemViewProps): ReactNode {
  const t = useText();
  const mayDecide = mayEdit && item.status === "pending";
  const { onFile } = useOnFile(mayDecide ? item : null);
  const decide = (decision: Omit<RenewalDecision, "itemId">): Promise<void> =>
    writeToServer(complianceApi.decideRenewal, { body: { ...decision, itemId: item.id } }).then(
      onClose,
    );
  const reject = (): void =>
    void askReason({
      title: t("rejectTitle"),
      message: t("rejectMessage"),
      choices: [t("rejectChoices.unreadable"), t("rejectChoices.mismatch")],
      confirmLabel: t("reject"),
      danger: true,
      onSubmit: (reason) => decide({ accepted: false, reason }),
    });
  const buttons = (
    <ButtonPair>
      <Button label={t("reject")} variant="secondary" onPress={reject} />
      <Button label={t("accept")} onPress={() => decide({ accepted: true })} />
    </ButtonPair>
  );
  return (
    <Sheet
      open
      title={documentName(item)}
      onClose={onClose}
      footer={mayDecide ? buttons : undefined}
    >
      {mayDecide && <LicenceEffects licence={item} onFile={onFile} />}
      <Facts
        items={[
          { label: t("column.subject"), value: item.subjectName },
          { label: t("column.due"), value: item.dueOdometerKm === null ? null : dueText(item) },
          { label: t("field.reason"), value: item.reason },
        ]}
      />
      <DocumentFacts document={item} label={t("field.files")} large={mayDecide} />
      {mayEdit && item.status === "archived" && <WithdrawButton item={item} onDone={onClose} />}
    </Sheet>
  );
}
