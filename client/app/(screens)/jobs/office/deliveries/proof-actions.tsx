import { deliveriesApi, type Proof } from "@tjd/core/contracts/deliveries";
import type { Job } from "@tjd/core/contracts/jobs";
import { checkSettlement } from "@tjd/core/deliveries/rules";
import { settlerOf, rightsOver } from "@tjd/core/jobs/rights";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import Row from "@/components/Row";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/deliveries-office";
import { askReason } from "@/stores/questions";
import { useUser } from "@/stores/session";
import ProofPdfButton from "./proof-pdf-button";

export interface ProofProps {
  proof: Proof;
  /** All of the job's, this one among them. */
  jobProofs: Proof[];
  job: Job;
}

export default function ProofActions({ proof, jobProofs, job }: ProofProps): ReactElement {
  const t = useText();
  const user = useUser();
  const { dispatchesForOwner, dispatchesForAssignee } = rightsOver(job, user);
  const params = { id: proof.id };
  const acceptance = job.status === "delivered" ? "replace" : "accept";

  const settleButton = (accept: boolean): ReactElement | null => {
    if (settlerOf(proof, job) !== user.orgId || checkSettlement(proof, jobProofs, accept))
      return null;
    const choice = accept ? acceptance : "keep";
    const label = t(`settle.${choice}`);
    const isUnapproved = choice === "accept" && job.loadApproval !== "approved";
    const ask = (): Promise<boolean> =>
      askReason({
        title: label,
        message: t(isUnapproved ? "settle.unapproved" : `settle.${choice}Hint`),
        confirmLabel: label,
        onSubmit: (reason) =>
          writeToServer(deliveriesApi.settleConflict, { params, body: { accept, reason } }),
      });
    return (
      <Button label={label} variant={accept ? "primary" : "secondary"} size="small" onPress={ask} />
    );
  };
  const addNote = (): Promise<boolean> =>
    askReason({
      title: t("note.add"),
      message: t("note.hint"),
      label: t("note.label"),
      confirmLabel: t("note.add"),
      onSubmit: (text) => writeToServer(deliveriesApi.addNote, { params, body: { text } }),
    });

  return (
    <Row wrap>
      {settleButton(true)}
      {settleButton(false)}
      <ProofPdfButton proof={proof} job={job} />
      {(dispatchesForOwner || dispatchesForAssignee) && (
        <Button
          label={t("note.add")}
          icon="add-comment"
          variant="quiet"
          size="small"
          onPress={addNote}
        />
      )}
    </Row>
  );
}
