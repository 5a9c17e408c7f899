import type { InductionRecord } from "@tjd/core/contracts/inductions";
import { PASS_PERCENT } from "@tjd/core/inductions/marking";
import type { ReactNode } from "react";
import Notice from "@/components/Notice";
import { useText } from "@/locales/en/inductions";
import { retryItem, useQueued } from "@/stores/outbox";
import { replaceFiles, submitAttempt } from "@/sync/operations/inductions";

/** What became of the driver's latest attempt, and what to do next. */
export default function Outcome({ record }: { record: InductionRecord }): ReactNode {
  const t = useText();
  const unsent = [...useQueued(submitAttempt), ...useQueued(replaceFiles)].find(
    ({ payload, state }) =>
      payload.inductionId === record.inductionId && (state === "waiting" || state === "failed"),
  );
  const retry =
    unsent?.state === "failed"
      ? { label: t("outcome.retry"), onPress: () => retryItem(unsent.id) }
      : undefined;
  const score = record.score ?? 0;

  switch (record.stage) {
    case "marking":
      return (
        <Notice
          icon="cloud-upload"
          title={t("outcome.marking")}
          message={t("outcome.markingHint")}
          action={retry}
        />
      );
    case "failed":
      return (
        <Notice
          tone="danger"
          title={t("outcome.failed", { score })}
          message={t("outcome.failedHint", { pass: PASS_PERCENT })}
        />
      );
    case "pending":
      return (
        <Notice
          tone="info"
          title={t("outcome.pending", { score })}
          message={t(unsent ? "outcome.replacing" : "outcome.pendingHint")}
          action={retry}
        />
      );
    case "files_rejected":
      return (
        <Notice
          tone="danger"
          title={t("outcome.files_rejected")}
          message={t("outcome.files_rejectedHint")}
        />
      );
    case "rejected":
      return <Notice tone="danger" title={t("outcome.rejected")} message={record.reason} />;
    case "approved":
    case "outdated":
    case "withdrawn":
      return null;
  }
}
