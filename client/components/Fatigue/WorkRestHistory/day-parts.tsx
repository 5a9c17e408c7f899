import type { FatigueFacts } from "@tjd/core/contracts/fatigue";
import type { DiaryDay, DiaryPart, PartKind } from "@tjd/core/fatigue/diary";
import type { ReadLog } from "@tjd/core/fatigue/log";
import { isTimeInDoubt } from "@tjd/core/time/device-clock";
import { formatDay, formatDuration } from "@tjd/core/time/format";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactNode } from "react";
import type { AmendmentStart } from "@/components/Fatigue/AmendmentSheet";
import FeedRow from "@/components/FeedRow";
import type { IconName } from "@/components/Icon";
import IconButton from "@/components/IconButton";
import IconText from "@/components/IconText";
import Section from "@/components/Section";
import Stack from "@/components/Stack";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/fatigue";

const ICON: Record<PartKind, IconName> = {
  work: "local-shipping",
  rest: "hotel",
  pause: "pause-circle",
  unknown: "help",
};

interface DayPartsProps {
  day: DiaryDay;
  log: ReadLog;
  movedRests: FatigueFacts["movedRests"];
  now: number;
  onAmend?: (start: AmendmentStart) => void;
}

export default function DayParts({ day, log, movedRests, now, onAmend }: DayPartsProps): ReactNode {
  const t = useText();
  const { time } = useTimeText(day.zone);

  function doubtsAbout({ kind, start, end }: DiaryPart): string[] {
    const moved = movedRests
      .map(({ movedAt }) => Date.parse(movedAt))
      .find((at) => kind !== "work" && start <= at && at < end);
    const isFlagged = log.entries.some(
      ({ startAt, stored }) => startAt === start && isTimeInDoubt(stored),
    );
    return [
      ...(kind === "pause" ? [t("diary.earnsNothing")] : []),
      ...(moved ? [t("diary.moved", { time: time(moved) })] : []),
      ...(isFlagged ? [t("diary.clockFlag")] : []),
    ];
  }

  return (
    <Section title={formatDay(day.date)}>
      <Stack gap="none">
        {day.parts.map((part) => {
          const { kind, start, end } = part;
          const range = t("diary.range", {
            start: time(start),
            end: end === now ? t("diary.now") : time(end),
          });
          const opposite: AmendmentStart = {
            kind: kind === "work" ? "rest" : "work",
            startAt: iso(start),
            endAt: end === now ? null : iso(end),
            zone: day.zone,
          };
          return (
            <FeedRow
              key={start}
              icon={ICON[kind]}
              title={`${t(`diary.kind.${kind}`)}, ${formatDuration(Math.floor((end - start) / MINUTE))}`}
              body={range}
              right={
                onAmend && (
                  <IconButton
                    icon="edit"
                    label={t("diary.amendPart", { range })}
                    onPress={() => onAmend(opposite)}
                  />
                )
              }
            >
              {doubtsAbout(part).map((doubt) => (
                <IconText key={doubt} icon="warning" size="caption" tone="warning">
                  {doubt}
                </IconText>
              ))}
            </FeedRow>
          );
        })}
      </Stack>
    </Section>
  );
}
