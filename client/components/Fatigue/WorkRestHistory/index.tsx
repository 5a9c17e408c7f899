import type { FatigueFacts } from "@tjd/core/contracts/fatigue";
import { diaryDays } from "@tjd/core/fatigue/diary";
import { NOT_A_WORK_DIARY } from "@tjd/core/fatigue/explain";
import type { ReadLog } from "@tjd/core/fatigue/log";
import { isHistoryConfirmed } from "@tjd/core/fatigue/record";
import type { Span } from "@tjd/core/fatigue/spans";
import { plusDays, type CalendarDate } from "@tjd/core/time/calendar";
import { zoneCity } from "@tjd/core/time/zones";
import { useState, type ReactNode } from "react";
import Columns from "@/components/Columns";
import type { AmendmentStart } from "@/components/Fatigue/AmendmentSheet";
import Notice from "@/components/Notice";
import Section from "@/components/Section";
import Stack from "@/components/Stack";
import { useText } from "@/locales/en/fatigue";
import AmendmentList from "./amendment-list";
import BreachList, { type ShownBreach } from "./breach-list";
import Chart from "./chart";
import DayParts from "./day-parts";
import LimitsChecked from "./limits-checked";

export const WEEK_DAYS = 7;

export interface WorkRestHistoryProps {
  log: ReadLog;
  breaches: ShownBreach[];
  movedRests: FatigueFacts["movedRests"];
  title: string;
  /** Beside the title. */
  controls?: ReactNode;
  lastDate: CalendarDate;
  now: number;
  onAmend?: (start: AmendmentStart) => void;
  children?: ReactNode;
}

/** Seven days of a driver's work and rest, the same for the driver and for the office. */
export default function WorkRestHistory(props: WorkRestHistoryProps): ReactNode {
  const { log, lastDate, now, movedRests, onAmend } = props;
  const { record } = log;
  const t = useText();
  const [chosen, setChosen] = useState<CalendarDate | null>(null);

  const dates = Array.from({ length: WEEK_DAYS }, (_, index) =>
    plusDays(lastDate, index + 1 - WEEK_DAYS),
  );
  const days = diaryDays(record, dates, now);
  const lastDay = days[WEEK_DAYS - 1]!;
  const day = days.find(({ date }) => date === chosen) ?? lastDay;
  const touchesWeek = ({ start, end }: Span): boolean =>
    end > days[0]!.start && start < lastDay.end;

  const breaches = props.breaches.filter(({ period }) => touchesWeek(period));
  const uncleared = breaches.filter(({ clearedBy }) => !clearedBy);
  // One made this week is shown whatever it covers, so that a driver sees what the office changed.
  const amendments = log.amendments.filter(
    (one) => touchesWeek(one) || touchesWeek({ start: one.madeAt, end: one.madeAt }),
  );
  const marks = {
    breachPeriods: uncleared.map(({ period }) => period),
    breachInstants: uncleared.map(({ at }) => at),
    amended: amendments,
  };
  const company = record.company.filter(({ from }) => from <= Math.min(now, lastDay.end)).pop()!;

  return (
    <Columns weights={[3, 2]} minWidth={320}>
      <Stack gap="xl">
        <Section
          title={props.title}
          hint={t("diary.zone", { city: zoneCity(day.zone) })}
          right={props.controls}
        >
          <Chart days={days} marks={marks} selected={day.date} onSelect={setChosen} />
        </Section>
        <DayParts day={day} log={log} movedRests={movedRests} now={now} onAmend={onAmend} />
      </Stack>
      <Stack gap="xl">
        <BreachList
          breaches={breaches}
          settings={record}
          historyConfirmed={isHistoryConfirmed(record, Math.min(now, lastDay.end))}
        />
        <AmendmentList amendments={amendments} settings={record} />
        <LimitsChecked company={company.limits} />
        {props.children}
        <Notice message={NOT_A_WORK_DIARY} />
      </Stack>
    </Columns>
  );
}
