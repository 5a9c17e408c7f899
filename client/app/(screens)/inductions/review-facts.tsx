import type { InductionRecord } from "@tjd/core/contracts/inductions";
import { describeClockFlag } from "@tjd/core/time/device-clock";
import { formatDate } from "@tjd/core/time/format";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import Facts from "@/components/Facts";
import FeedRow from "@/components/FeedRow";
import { AttemptPill, scoreText } from "@/components/Inductions/AttemptsTable";
import Notice from "@/components/Notice";
import Pill from "@/components/Pill";
import { useTimeText } from "@/hooks/time/use-time-text";
import { t as driverText } from "@/locales/en/inductions";
import { useText } from "@/locales/en/inductions-office";

export default function ReviewFacts({ record }: { record: InductionRecord }): ReactNode {
  const t = useText();
  const { dateTime } = useTimeText();
  // A withdrawal is final, so it is always the last decision.
  const undoneAs = (place: number) =>
    record.stage === "withdrawn" && place === record.reviews.length - 1
      ? "review.withdrawnBy"
      : "review.rejectedBy";
  return (
    <Card variant="outlined" title={record.userName} right={<AttemptPill record={record} />}>
      <Facts
        items={[
          { label: t("reviews.induction"), value: record.title },
          { label: t("review.version"), value: String(record.inductionVersion) },
          { label: t("reviews.score"), value: scoreText(record) },
          { label: t("reviews.completed"), value: dateTime(record.completedAt) },
          {
            label: t("reviews.expires"),
            value:
              record.stage === "approved" && record.status !== "redo"
                ? formatDate(record.expiresAt)
                : null,
          },
        ]}
      />
      {record.status === "redo" && <Notice tone="warning" message={t("review.redo")} />}
      {record.clockFlag && (
        <Notice tone="warning" message={describeClockFlag(record, dateTime(record.receivedAt))} />
      )}
      {record.reviews.map(({ approved, byName, reason, at, selfApproved }, place) => (
        <FeedRow
          key={place}
          icon={approved ? "check-circle" : "undo"}
          tone={approved ? "success" : "danger"}
          title={t(approved ? "review.approvedBy" : undoneAs(place), { name: byName })}
          body={reason}
          time={dateTime(at)}
          right={selfApproved && <Pill tone="warning" label={driverText("selfApproved")} />}
        />
      ))}
    </Card>
  );
}
