import { MONTHS } from "@tjd/core/time/format";
import type { ReactNode } from "react";
import IconButton from "@/components/IconButton";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useText } from "@/locales/en/kit";

interface MonthHeaderProps {
  month: Pick<Date, "getMonth" | "getFullYear">;
  addMonth: (months: number) => void;
}

export default function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactNode {
  const t = useText();
  return (
    <Stack gap="sm">
      <Row>
        <IconButton
          icon="chevron-left"
          label={t("calendar.previous")}
          onPress={() => addMonth(-1)}
        />
        <Text
          size="lead"
          weight="semibold"
          align="center"
          aria-live="polite"
          grow
        >{`${MONTHS[month.getMonth()]} ${month.getFullYear()}`}</Text>
        <IconButton icon="chevron-right" label={t("calendar.next")} onPress={() => addMonth(1)} />
      </Row>
      <Row gap="none" aria-hidden>
        {t("calendar.weekdays")
          .split(" ")
          .map((weekday) => (
            <Text
              key={weekday}
              size="caption"
              weight="semibold"
              tone="muted"
              align="center"
              lines={1}
              maxFontSizeMultiplier={1.4}
              grow
            >
              {weekday}
            </Text>
          ))}
      </Row>
    </Stack>
  );
}
