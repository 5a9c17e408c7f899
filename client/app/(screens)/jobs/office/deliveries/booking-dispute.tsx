import type { Proof } from "@tjd/core/contracts/deliveries";
import type { Job } from "@tjd/core/contracts/jobs";
import { termsDisputed } from "@tjd/core/deliveries/rules";
import type { ReactElement } from "react";
import Notice from "@/components/Notice";
import { t } from "@/locales/en/deliveries-office";

/** For a proof that waits for a decision: what its maker had, beside what the job says now. */
export default function BookingDispute({
  proof,
  job,
}: {
  proof: Proof;
  job: Job;
}): ReactElement | null {
  const { state, consignment } = proof;
  if (state !== "conflict" || !consignment) return null;
  const now = { ...job, dropAddress: job.drop.address };
  const unset = t("dispute.unset");
  const changes = termsDisputed(consignment, now).map((term) =>
    t(`dispute.${term}`, { had: consignment[term] ?? unset, now: now[term] ?? unset }),
  );
  if (changes.length === 0) return null;
  return <Notice tone="warning" title={t("dispute.title")} message={changes.join("\n")} />;
}
