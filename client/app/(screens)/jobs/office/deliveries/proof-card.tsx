import type { ProofState } from "@tjd/core/deliveries/outcomes";
import type { ReactElement } from "react";
import Card from "@/components/Card";
import SignatureImage from "@/components/Deliveries/SignatureImage";
import FeedRow from "@/components/FeedRow";
import Pill from "@/components/Pill";
import type { Tone } from "@/constants/theme";
import { useTimeText } from "@/hooks/time/use-time-text";
import { t as driverText } from "@/locales/en/deliveries";
import { t } from "@/locales/en/deliveries-office";
import BookingDispute from "./booking-dispute";
import CaptureFacts from "./capture-facts";
import ProofActions, { type ProofProps } from "./proof-actions";

const STATE_TONES: Record<ProofState, Tone> = {
  applied: "success",
  conflict: "danger",
  accepted: "warning",
  set_aside: "neutral",
};

function countOf(counted: number | null, expected: number | null): string {
  if (counted === null) return t("proof.uncounted");
  return expected === null ? String(counted) : t("proof.ofBooked", { counted, expected });
}

export default function ProofCard({ proof, jobProofs, job }: ProofProps): ReactElement {
  const { dateTime } = useTimeText(job.timezone);
  const { expectedItemCount } = proof.consignment ?? job;
  const exception = proof.exception && driverText(`exception.${proof.exception}`);
  const outcome =
    proof.state === "applied" && exception ? (
      <Pill label={exception} tone="warning" />
    ) : (
      <Pill label={t(`state.${proof.state}`)} tone={STATE_TONES[proof.state]} />
    );
  return (
    <Card variant="outlined" title={driverText("proof.title")} right={outcome}>
      <BookingDispute proof={proof} job={job} />
      <CaptureFacts
        capture={proof}
        zone={job.timezone}
        first={[
          { label: t("capture.refused"), value: proof.refusedReason },
          { label: t("proof.receiver"), value: proof.receiverName },
          { label: t("proof.signature"), value: proof.signatureKey ? null : t("proof.unsigned") },
          { label: t("proof.count"), value: countOf(proof.itemCount, expectedItemCount) },
          { label: driverText("proof.condition"), value: exception },
        ]}
      />
      {proof.signatureKey && <SignatureImage fileKey={proof.signatureKey} height={120} />}
      {proof.notes.map((note) => (
        <FeedRow
          key={note.id}
          icon="sticky-note-2"
          title={t(`note.${note.kind}`)}
          body={note.text}
          time={t("note.byline", { at: dateTime(note.at), name: note.byName })}
        />
      ))}
      <ProofActions proof={proof} jobProofs={jobProofs} job={job} />
    </Card>
  );
}
