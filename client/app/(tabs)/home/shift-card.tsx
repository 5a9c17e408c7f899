import type { OwnShift } from "@tjd/core/contracts/shifts";
import { DRIVER_CORRECTS_WITHIN, latestShift } from "@tjd/core/shifts/states";
import { formatDuration } from "@tjd/core/time/format";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import IconButton from "@/components/IconButton";
import IconText from "@/components/IconText";
import Row from "@/components/Row";
import ShiftStatusPill from "@/components/Shifts/ShiftStatusPill";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useTextScale } from "@/device/display/text-scale";
import { useNow } from "@/hooks/time/use-now";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useRego } from "@/hooks/vehicles/use-rego";
import { useText } from "@/locales/en/shifts";
import { useWorkset } from "@/stores/workset";
import LoggingIndicator from "./logging-indicator";

const TICK_MS = 15_000;
const WORDS_MIN_WIDTH = 170;

export function OnShiftCard({
  shift,
  onEnd,
}: {
  shift: OwnShift;
  onEnd: () => void;
}): ReactElement {
  const t = useText();
  const regoOf = useRego();
  const { time, day, dateTime } = useTimeText();
  const now = useNow(TICK_MS);
  const began = day(shift.startAt) === day(now) ? time(shift.startAt) : dateTime(shift.startAt);
  const minutes = Math.floor(Math.max(0, now - Date.parse(shift.startAt)) / MINUTE);
  const textScale = useTextScale();
  const { override, trailerIds } = shift;

  return (
    <Card>
      <Row gap="md" wrap>
        <Stack
          gap="xs"
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: WORDS_MIN_WIDTH * textScale }}
        >
          <Row gap="sm" wrap>
            <Text size="heading" weight="bold" heading>
              {regoOf(shift.vehicleId)}
            </Text>
            <ShiftStatusPill shift={shift} />
          </Row>
          <Text tone="muted" numeric>
            {t("home.since", { time: began, duration: formatDuration(minutes) })}
          </Text>
        </Stack>
        <Button variant="secondary" label={t("end.title")} onPress={onEnd} fit />
      </Row>
      <LoggingIndicator />
      {trailerIds.length > 0 && (
        <IconText icon="rv-hookup">
          {t("home.towing", { regos: trailerIds.map(regoOf).join(", ") })}
        </IconText>
      )}
      {override && shift.status === "open" && (
        <IconText icon="lock-open">
          {[
            t(`override.${override.route}`, { name: override.byName ?? t("override.office") }),
            override.note,
          ]
            .filter(Boolean)
            .join(": ")}
        </IconText>
      )}
    </Card>
  );
}

export function OffShiftCard({
  onCorrect,
}: {
  onCorrect: (shift: OwnShift) => void;
}): ReactElement {
  const t = useText();
  const { dateTime } = useTimeText();
  const now = useNow(TICK_MS);
  const name = useWorkset((workset) => workset.user.name.split(" ")[0] ?? "");
  const last = useWorkset((workset) => latestShift(workset.shifts));
  const endAt = last?.endAt;
  const isRecent = last && endAt && now - Date.parse(endAt) < DRIVER_CORRECTS_WITHIN;

  return (
    <Row gap="sm">
      <Stack gap="xs" grow>
        <Text size="display" heading>
          {t("home.greeting", { name })}
        </Text>
        <Text tone="muted">
          {isRecent ? t("home.lastShift", { when: dateTime(endAt) }) : t("home.startHint")}
        </Text>
      </Stack>
      {isRecent && (
        <IconButton
          icon="edit"
          label={t("home.correctEnd")}
          onPress={() => onCorrect(last)}
          outlined
        />
      )}
    </Row>
  );
}
