import { plusDays } from "@tjd/core/time/calendar";
import { formatDay } from "@tjd/core/time/format";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import { WeekStrip } from "@/components/Calendar";
import CalendarButton from "@/components/Calendar/calendar-button";
import IconButton from "@/components/IconButton";
import SearchInput from "@/components/Inputs/SearchInput";
import SegmentedInput from "@/components/Inputs/SegmentedInput";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { useTextScale } from "@/device/display/text-scale";
import { useLayout } from "@/hooks/layout/use-layout";
import { useText } from "@/locales/en/scheduler";
import type { Choices } from "./use-choices";
import { useCramped } from "./use-cramped";

const STRIP_WIDTH = 330;
const SEARCH_WIDTH = 200;

interface ToolbarProps {
  choices: Choices;
  onSearch: (text: string) => void;
}

export default function Toolbar({
  choices: { date, today, period, kind, choose },
  onSearch,
}: ToolbarProps): ReactNode {
  const t = useText();
  const { isWide } = useLayout();
  const textScale = Math.min(useTextScale(), 1.5);
  const [searching, setSearching] = useState(false);
  const isCramped = useCramped();
  const [unfolded, setUnfolded] = useState(false);
  // A search stays in view, since it hides rows.
  const showsOptions = !isCramped || unfolded || searching;
  const { span, days, from } = period;
  const goTo = (day: string): void => choose({ date: day });
  const toggleSearch = (): void => {
    setSearching(!searching);
    onSearch("");
  };
  const name =
    span === "day"
      ? formatDay(date)
      : t("range", { from: formatDay(from).slice(4), to: formatDay(plusDays(from, 6)).slice(4) });
  const toToday = (
    <Button label={t("today")} variant="quiet" size="small" onPress={() => goTo(today)} />
  );

  return (
    <Row gap={isWide ? "md" : "none"} justify="between" wrap>
      <Row gap="none" style={!isWide && styles.wholeLine}>
        <IconButton
          icon="chevron-left"
          label={t(`previous.${span}`)}
          onPress={() => goTo(plusDays(date, -days.length))}
        />
        {isWide && span === "day" ? (
          <View style={{ width: STRIP_WIDTH * textScale }}>
            <WeekStrip value={date} onChange={goTo} />
          </View>
        ) : (
          <Text
            size="lead"
            weight="semibold"
            align="center"
            grow={!isWide}
            heading
            maxFontSizeMultiplier={1.4}
          >
            {name}
          </Text>
        )}
        <IconButton
          icon="chevron-right"
          label={t(`next.${span}`)}
          onPress={() => goTo(plusDays(date, days.length))}
        />
        <CalendarButton title={t("goTo")} value={date} onChange={goTo} />
        {isCramped ? (
          <IconButton
            icon={unfolded ? "expand-less" : "tune"}
            label={t(unfolded ? "options.hide" : "options.show")}
            onPress={() => setUnfolded(!unfolded)}
          />
        ) : (
          toToday
        )}
      </Row>
      {showsOptions && (
        <Row justify="between" wrap style={!isWide && styles.wholeLine}>
          <SegmentedInput
            compact
            hideLabel
            label={t("span.label")}
            value={span}
            onChange={(value) => choose({ span: value })}
            options={(["day", "week"] as const).map((value) => ({
              value,
              label: t(`span.${value}`),
            }))}
          />
          {isCramped && toToday}
          <SegmentedInput
            compact
            hideLabel
            label={t("by.label")}
            value={kind}
            onChange={(by) => choose({ by })}
            options={(["drivers", "vehicles"] as const).map((value) => ({
              value,
              label: t(`by.${value}`),
            }))}
          />
          {!isWide && (
            <IconButton
              icon={searching ? "search-off" : "search"}
              label={t(searching ? "find.close" : "find.open")}
              onPress={toggleSearch}
            />
          )}
          {(isWide || searching) && (
            <View style={isWide ? { width: SEARCH_WIDTH * textScale } : styles.wholeLine}>
              <SearchInput label={t(`find.${kind}`)} onChange={onSearch} />
            </View>
          )}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ wholeLine: { width: "100%" } });
