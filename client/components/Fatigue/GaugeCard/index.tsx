import { describeLimit } from "@tjd/core/fatigue/explain";
import { nextStart, readGauge } from "@tjd/core/fatigue/gauge";
import type { FatigueRecord } from "@tjd/core/fatigue/record";
import { formatDuration } from "@tjd/core/time/format";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import Facts from "@/components/Facts";
import { describeTimeLeft } from "@/components/Fatigue/TimeLeftPill/describe";
import Meter from "@/components/Meter";
import Pill from "@/components/Pill";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useWhen } from "@/hooks/fatigue/use-when";
import { useText } from "@/locales/en/fatigue";
import RestOptions from "./rest-options";

interface GaugeCardProps {
  record: FatigueRecord;
  now: number;
  /** Shows the limit and what a rest buys at all times, not only when one is due or under way. */
  detailed?: boolean;
  /** Phone and server are out of touch, so a break may be missing or the time may be wrong. */
  silent?: boolean;
}

export default function GaugeCard({
  record,
  now,
  detailed,
  silent = false,
}: GaugeCardProps): ReactNode {
  const t = useText();
  const when = useWhen(record.zone, now);
  const gauge = readGauge(record, now);
  const { state, level, since, workLeftMin, legalLeftMin, workedMin } = gauge;
  const { tone } = describeTimeLeft({ ...gauge, silent });
  const restart = level === "limit" ? nextStart(record, now) : null;
  const isUrgent = level === "limit" || level === "warning";

  const showsMore = detailed || isUrgent || state === "break";

  const available =
    state === "working"
      ? t("gauge.untilRest", { time: when(gauge.limit.at) })
      : t("gauge.ifResumed");
  const restartText =
    restart &&
    t("gauge.nextStartValue", {
      time: when(Math.ceil(restart.at / MINUTE) * MINUTE),
      work: formatDuration(restart.workLeftMin),
    });
  const restingText =
    state === "working" || since === null
      ? null
      : t("gauge.restingValue", {
          time: formatDuration(Math.floor((now - since) / MINUTE)),
          since: when(since),
        });
  const legalText =
    legalLeftMin > workLeftMin
      ? t("gauge.legalLeftValue", { time: formatDuration(legalLeftMin) })
      : null;

  return (
    <Card
      variant="outlined"
      title={t("gauge.title")}
      right={<Pill label={t(`state.${state}`)} tone={state === "off" ? "neutral" : "info"} />}
      testID="fatigue-gauge"
    >
      <Stack gap="none">
        <Text size="display" numeric tone={isUrgent ? tone : undefined}>
          {formatDuration(restart ? restart.restMin : workLeftMin)}
        </Text>
        <Text tone="neutral">{restart ? t("gauge.mustRest") : available}</Text>
      </Stack>
      <Meter
        label={t("gauge.worked", { time: formatDuration(workedMin) })}
        value={restart ? 1 : workedMin}
        max={restart ? 1 : workedMin + workLeftMin}
        tone={tone}
        status={silent ? t("breaches.unconfirmed") : t(`level.${level}`)}
      />
      {(showsMore || legalText) && (
        <Facts
          items={[
            {
              label: t(restart ? "gauge.limitReached" : "gauge.nextLimit"),
              value: describeLimit(gauge.limit),
            },
            { label: t("gauge.legalLeft"), value: legalText },
            { label: t("gauge.resting"), value: restingText },
            { label: t("gauge.nextStart"), value: restartText },
          ]}
        />
      )}
      {showsMore && <RestOptions record={record} now={now} />}
    </Card>
  );
}
