import { useNavigation } from "@react-navigation/native";
import { parseDate } from "@tjd/core/fields/dates";
import type { CalendarDate } from "@tjd/core/time/calendar";
import { useMemo } from "react";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useToday } from "@/hooks/time/use-today";
import type { TabsParams } from "../params";
import type { RowKind } from "./lanes";
import { periodOf, type Period, type SpanName } from "./period";

export interface Choices {
  date: CalendarDate;
  today: CalendarDate;
  period: Period;
  kind: RowKind;
  choose: (change: { date?: CalendarDate; span?: SpanName; by?: RowKind }) => void;
}

/** What the board shows lives in the address, so that it survives a reload and can be shared. */
export function useChoices(params: TabsParams["Scheduler"] = {}): Choices {
  const navigation = useNavigation();
  const { zone } = useTimeText();
  const today = useToday();
  const asked = parseDate(params.date ?? "");
  const date = asked.ok ? asked.value : today;
  const span = params.span === "week" ? "week" : "day";
  return {
    date,
    today,
    period: useMemo(() => periodOf(zone, span, date), [zone, span, date]),
    kind: params.by === "vehicles" ? "vehicles" : "drivers",
    choose: (change) => navigation.setParams(change as never),
  };
}
