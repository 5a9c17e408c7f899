import { useNavigation } from "@react-navigation/native";
import type { OwnShift } from "@tjd/core/contracts/shifts";
import { useEffect, useRef, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import AlertBell from "@/components/Alerts/AlertBell";
import Button from "@/components/Button";
import Columns from "@/components/Columns";
import BreakButton from "@/components/Fatigue/BreakButton";
import FatigueGauge from "@/components/Fatigue/FatigueGauge";
import RestDeclaration from "@/components/Fatigue/RestDeclaration";
import { BrowserWarning } from "@/components/Fatigue/WarningStatus";
import LocationStatus from "@/components/Gps/LocationStatus";
import Screen from "@/components/Screen";
import Stack from "@/components/Stack";
import { useCurrentShift } from "@/hooks/shifts/use-current-shift";
import { useText } from "@/locales/en/shifts";
import { syncNow } from "@/stores/outbox";
import BlockedNotice from "./blocked-notice";
import DocumentWarnings from "./document-warnings";
import DutyToggle from "./duty-toggle";
import Ending, { type OpenEnding } from "./ending";
import InductionReminders from "./induction-reminders";
import { OffShiftCard, OnShiftCard } from "./shift-card";
import ShiftWarnings from "./shift-warnings";
import Shortcuts from "./shortcuts";
import TodaysJobs from "./todays-jobs";

export default function Home(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const shift = useCurrentShift();
  const ending = useRef<OpenEnding>(null);

  // A new or blocked shift is announced at the top, wherever the page was left.
  const scroll = useRef<ScrollView>(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0 }), [shift?.checkId, shift?.status]);

  const start = (): void => navigation.navigate("ShiftChecklist");
  const endNow = (): void => void (shift && ending.current?.({ shift }));
  const enterEnd = (which: OwnShift): void =>
    ending.current?.({ shift: which, endedEarlier: true });

  return (
    <Screen
      title={t("home.title")}
      left={<AlertBell />}
      right={<DutyToggle onShift={shift !== null} onPress={shift ? endNow : start} />}
      scrollRef={scroll}
      onRefresh={syncNow}
      footer={
        shift ? (
          <BreakButton />
        ) : (
          <Button size="large" icon="play-arrow" label={t("home.start")} onPress={start} />
        )
      }
    >
      <Columns>
        <Stack gap="md">
          {shift?.status === "blocked" && <BlockedNotice shift={shift} />}
          {shift && <ShiftWarnings shift={shift} onEnterEnd={enterEnd} />}
          {shift ? (
            <OnShiftCard shift={shift} onEnd={endNow} />
          ) : (
            <OffShiftCard onCorrect={enterEnd} />
          )}
          {/* Documents matter most before a shift, and the time left during one. */}
          {!shift && <DocumentWarnings />}
          <FatigueGauge />
          {shift && <DocumentWarnings />}
        </Stack>
        <Stack gap="xl">
          <TodaysJobs>
            <Stack gap="md">
              {shift?.status === "open" && <Shortcuts />}
              <InductionReminders />
              <RestDeclaration historyOnly />
              <LocationStatus />
              <BrowserWarning />
            </Stack>
          </TodaysJobs>
        </Stack>
      </Columns>
      <Ending ref={ending} />
    </Screen>
  );
}
