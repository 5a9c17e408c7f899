import type { ShiftEvent } from "@tjd/core/contracts/shifts";
import type { ShiftEventKind } from "@tjd/core/shifts/states";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactElement } from "react";
import FeedRow from "@/components/FeedRow";
import type { IconName } from "@/components/Icon";
import Section from "@/components/Section";
import Stack from "@/components/Stack";
import type { Tone } from "@/constants/theme";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/shifts-office";
import { dotted } from "@/utils/dotted";

const LOOK: Record<ShiftEventKind, { icon: IconName; tone?: Tone }> = {
  started: { icon: "play-arrow" },
  blocked: { icon: "block", tone: "danger" },
  overridden: { icon: "lock-open", tone: "warning" },
  partly_overridden: { icon: "lock-open", tone: "warning" },
  unblocked: { icon: "lock-open" },
  trailers_changed: { icon: "rv-hookup" },
  closed: { icon: "stop" },
  end_corrected: { icon: "edit" },
  odometer_confirmed: { icon: "speed" },
  odometer_rejected: { icon: "speed" },
  odometer_corrected: { icon: "speed" },
  licence_expired: { icon: "badge", tone: "danger" },
  licence_withdrawn: { icon: "undo" },
  conflict: { icon: "warning", tone: "warning" },
};

const ARRIVED_LATE_AFTER = 5 * MINUTE;

export default function ShiftHistory({ events }: { events: ShiftEvent[] }): ReactElement {
  const t = useText();
  const { dateTime } = useTimeText();

  function stamp({ at, receivedAt, byName }: ShiftEvent): string {
    const late = Date.parse(receivedAt) - Date.parse(at) > ARRIVED_LATE_AFTER;
    return dotted([
      dateTime(at),
      byName,
      late && t("shift.received", { when: dateTime(receivedAt) }),
    ]);
  }

  return (
    <Section title={t("shift.history")}>
      <Stack gap="none">
        {events.map((event) => (
          <FeedRow
            key={event.id}
            {...LOOK[event.kind]}
            title={event.summary}
            body={event.note}
            time={stamp(event)}
          />
        ))}
      </Stack>
    </Section>
  );
}
