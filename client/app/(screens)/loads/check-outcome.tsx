import { useNavigation } from "@react-navigation/native";
import type { DriverJob } from "@tjd/core/contracts/jobs";
import type { OwnLoadCheck } from "@tjd/core/contracts/loads";
import { codePurposeOf, needsReason } from "@tjd/core/loads/approval";
import { useState, type ReactNode } from "react";
import Button from "@/components/Button";
import LoadFailures from "@/components/Loads/LoadFailures";
import StateNotice from "@/components/Loads/LoadStatus/StateNotice";
import FileThumbs from "@/components/Media/FileThumbs";
import ReadBackSheet from "@/components/ReadBack/ReadBackSheet";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { useText } from "@/locales/en/loads";
import { enqueue } from "@/stores/outbox";
import { askReason } from "@/stores/questions";
import { useWorkset } from "@/stores/workset";
import { approveByCode, approveOwnLoad, type DeviceApproval } from "@/sync/operations/loads";
import JobHeading from "./job-heading";
import PayloadMeter from "./payload-meter";

interface CheckOutcomeProps {
  job: DriverJob;
  /** Waiting or approved. */
  check: OwnLoadCheck;
  onRedo(): void;
}

export default function CheckOutcome({ job, check, onRedo }: CheckOutcomeProps): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const soleDecider = useWorkset((workset) => workset.soleDecider);
  const [askingCode, setAskingCode] = useState(false);
  const isWaiting = check.state === "waiting";
  const { number } = job;
  const approval = (): DeviceApproval => ({
    id: newId(),
    jobId: job.id,
    checkId: check.id,
    at: nowIso(),
  });

  const selfApprove = (): Promise<boolean> =>
    askReason({
      title: t("status.self"),
      message: t("status.selfHint"),
      label: t("status.selfReason"),
      confirmLabel: t("status.selfConfirm"),
      optional: !needsReason(check, true),
      onSubmit: (reason) =>
        enqueue(approveOwnLoad, { ...approval(), reason }, t("status.selfOutbox", { number })),
    });

  const footer =
    isWaiting && soleDecider ? (
      <Button label={t("status.self")} size="large" onPress={() => void selfApprove()} />
    ) : (
      <Button
        label={t("status.backToJob")}
        size="large"
        variant={isWaiting ? "secondary" : "primary"}
        onPress={() => navigation.goBack()}
      />
    );

  return (
    <Screen title={t("title")} width="form" footer={footer}>
      <JobHeading job={job} detail={check.regos.join(" + ")} />
      <StateNotice job={job} />
      {isWaiting && !soleDecider ? (
        <Section title={t("status.noSignal")} hint={t("status.noSignalHint")}>
          <Button
            label={t("status.useCode")}
            icon="dialpad"
            variant="secondary"
            onPress={() => setAskingCode(true)}
          />
        </Section>
      ) : null}
      <LoadFailures failures={check.failures} answers={check.answers} />
      <Section title={t("photos")}>
        <FileThumbs label={t("photos")} files={check.photoKeys} />
      </Section>
      <PayloadMeter onBoardKg={check.onBoardKg} limitKg={check.payloadLimitKg} />
      <Button
        label={t(isWaiting ? "status.redo" : "status.changed")}
        icon="replay"
        variant="quiet"
        onPress={onRedo}
      />
      <ReadBackSheet
        open={askingCode && isWaiting}
        purpose={codePurposeOf(check)}
        subjectId={check.id}
        onAccepted={(proof) =>
          enqueue(approveByCode, { ...approval(), proof }, t("status.codeOutbox", { number }))
        }
        onClose={() => setAskingCode(false)}
      />
    </Screen>
  );
}
