import { useIsFocused, useNavigation } from "@react-navigation/native";
import { loadsApi, type LoadCheck } from "@tjd/core/contracts/loads";
import { needsReason } from "@tjd/core/loads/approval";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import Row from "@/components/Row";
import { api } from "@/config/api";
import { useQueuePause } from "@/hooks/input/use-queue-pause";
import { useShortcuts } from "@/hooks/input/use-shortcuts";
import type { LoadList } from "@/hooks/loads/use-load-queue";
import { useIfFocused } from "@/hooks/navigation/use-if-focused";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/loads-office";
import { askReason, confirm } from "@/stores/questions";
import { toast } from "@/stores/toast";

interface BarProps {
  check: LoadCheck;
  jobNumber: number;
}

const QUEUE = "loads";
const REJECTION_REASONS = ["restraint", "photos", "weight"] as const;

/** Saves a verdict on a check, then opens the list's next load, so a queue is worked in one run. */
function useVerdict(list: LoadList): (saving: Promise<unknown>, done: string) => Promise<void> {
  const navigation = useNavigation();
  const ifFocused = useIfFocused();

  return async (saving, done) => {
    await saving;
    toast.success(done);
    const queue = await api.call(loadsApi.queue, { query: { list, limit: 1 } }).catch(() => null);
    const next = queue?.items[0];
    ifFocused(() => {
      if (next) navigation.navigate("LoadReview", { jobId: next.jobId });
      else navigation.goBack();
    });
  };
}

export function DecisionBar({ check, jobNumber: number }: BarProps): ReactNode {
  const t = useText();
  const save = useVerdict("waiting");
  const { jobId, id: checkId } = check;
  const decide = (approved: boolean, reason = ""): Promise<void> =>
    save(
      writeToServer(loadsApi.decide, { body: { jobId, checkId, approved, reason } }),
      t(approved ? "review.approved" : "review.rejected", { number }),
    );

  const reject = (): void =>
    void askReason({
      title: t("review.rejectTitle", { number }),
      message: t("review.driverSees"),
      confirmLabel: t("review.reject"),
      choices: REJECTION_REASONS.map((reason) => t(`review.reasons.${reason}`)),
      danger: true,
      onSubmit: (reason) => decide(false, reason),
    });

  const approveDespite = (): void =>
    void askReason({
      title: t("review.despiteTitle", { number }),
      message: t("review.driverSees"),
      confirmLabel: t("review.approve"),
      onSubmit: (reason) => decide(true, reason),
    });

  // A stray key press must not send a truck on its way.
  const approveByKey = (): void =>
    void confirm({ title: t("review.approveTitle", { number }), confirmLabel: t("review.approve") })
      .then((agreed) => (agreed ? decide(true) : undefined))
      .catch(toast.error);

  const hasFailures = needsReason(check, true);
  const isPaused = useQueuePause(QUEUE);
  useShortcuts(
    useIsFocused() ? { a: hasFailures ? approveDespite : approveByKey, r: reject } : {},
    "page",
    isPaused,
  );

  return (
    <Row gap="md">
      <Button
        queue={QUEUE}
        label={t("review.reject")}
        icon="close"
        variant="danger"
        grow
        onPress={reject}
      />
      <Button
        queue={QUEUE}
        label={t("review.approve")}
        icon="check"
        grow
        onPress={hasFailures ? approveDespite : () => decide(true)}
      />
    </Row>
  );
}

export function PhotoReviewBar({ check, jobNumber: number }: BarProps): ReactNode {
  const t = useText();
  const save = useVerdict("review");
  const { jobId, id: checkId } = check;
  const review = (concern?: string): Promise<void> =>
    save(
      writeToServer(loadsApi.reviewPhotos, { body: { jobId, checkId, concern } }),
      t("review.reviewed", { number }),
    );

  const raiseConcern = (): void =>
    void askReason({
      title: t("review.concern"),
      message: t("review.concernHint"),
      confirmLabel: t("review.concern"),
      danger: true,
      onSubmit: review,
    });

  return (
    <Row gap="md">
      <Button
        queue={QUEUE}
        label={t("review.concern")}
        variant="secondary"
        grow
        onPress={raiseConcern}
      />
      <Button queue={QUEUE} label={t("review.fine")} grow onPress={() => review()} />
    </Row>
  );
}
