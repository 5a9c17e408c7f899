import { restOptions } from "@tjd/core/fatigue/gauge";
import type { FatigueRecord } from "@tjd/core/fatigue/record";
import { formatDuration } from "@tjd/core/time/format";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactNode } from "react";
import Divider from "@/components/Divider";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useWhen } from "@/hooks/fatigue/use-when";
import { useText } from "@/locales/en/fatigue";

const MOST_OPTIONS = 3;

export default function RestOptions({
  record,
  now,
}: {
  record: FatigueRecord;
  now: number;
}): ReactNode {
  const t = useText();
  const when = useWhen(record.zone, now);
  const options = restOptions(record, now).slice(0, MOST_OPTIONS);
  if (options.length === 0) return null;
  return (
    <Stack gap="sm">
      <Divider />
      <Text weight="semibold">{t("gauge.buys")}</Text>
      {options.map(({ at, workLeftMin }, index) => (
        <Row key={index} justify="between" wrap>
          <Text tone="neutral" numeric>
            {t("gauge.restUntil", { time: when(Math.ceil(at / MINUTE) * MINUTE) })}
          </Text>
          <Text weight="medium" numeric>
            {t("gauge.buysWork", { work: formatDuration(workLeftMin) })}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
