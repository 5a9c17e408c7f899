import { useNavigation } from "@react-navigation/native";
import type { DriverJob } from "@tjd/core/contracts/jobs";
import { awaitsCheck } from "@tjd/core/loads/states";
import type { ReactElement } from "react";
import Button, { type Action } from "@/components/Button";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import SwipeButton from "@/components/SwipeButton";
import { useText } from "@/locales/en/jobs";
import NoShiftSheet from "./no-shift-sheet";
import { useJobStep, type JobStep } from "./use-job-step";

function NextStep({ job, step }: { job: DriverJob; step: JobStep }): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const jobId = job.id;
  const swipeTo = (to: "at_pickup" | "in_transit" | "at_drop"): ReactElement => (
    <SwipeButton label={t(`step.${to}`)} onConfirm={() => step.attempt(to)} />
  );

  switch (job.status) {
    case "scheduled":
      return (
        <Button label={t("step.accepted")} size="large" onPress={() => step.attempt("accepted")} />
      );
    case "accepted":
      return swipeTo("at_pickup");
    case "at_pickup":
      return (
        <Row gap="md" align="stretch">
          <Button
            label={t("step.in_transit")}
            variant="secondary"
            size="large"
            onPress={() => step.attempt("in_transit")}
          />
          <Button
            label={t("step.load")}
            icon="fact-check"
            size="large"
            grow
            disabled={job.loadApproval === "pending"}
            onPress={() => navigation.navigate("LoadCheck", { jobId })}
          />
        </Row>
      );
    case "loaded":
      return swipeTo("in_transit");
    case "in_transit":
      return swipeTo("at_drop");
    case "at_drop":
      return (
        <Button
          label={t("step.deliver")}
          icon="draw"
          size="large"
          onPress={() => navigation.navigate("Delivery", { jobId })}
        />
      );
    default:
      return null;
  }
}

/** The job's next step, with the reason above it when that step is refused. */
export default function StepButtons({ job }: { job: DriverJob }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const step = useJobStep(job);
  const jobId = job.id;
  const wayOn = (): Action | undefined => {
    if (step.refusal?.code === "load_not_approved" && awaitsCheck(job))
      return {
        label: t("step.toCheck"),
        onPress: () => navigation.navigate("LoadCheck", { jobId }),
      };
    if (job.hasConflict) return undefined;
    return { label: t("step.anyway"), onPress: () => navigation.navigate("Delivery", { jobId }) };
  };
  return (
    <>
      {step.refusal && <Notice tone="danger" message={step.refusal.reason} action={wayOn()} />}
      <NextStep job={job} step={step} />
      <NoShiftSheet step={step.unshifted} />
    </>
  );
}
