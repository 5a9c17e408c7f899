import { useNavigation } from "@react-navigation/native";
import { versionText } from "@tjd/core/checklists/built-in";
import { shiftsApi, type ShiftDetail } from "@tjd/core/contracts/shifts";
import { officeMayEnterEnd } from "@tjd/core/shifts/ending";
import { odometerInForce } from "@tjd/core/shifts/readings";
import { MINUTE, SECOND } from "@tjd/core/time/units";
import { useState, type ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import RefusedRecords from "@/components/Audit/RefusedRecords";
import Button from "@/components/Button";
import Card from "@/components/Card";
import ChecklistAnswers from "@/components/Checklists/ChecklistAnswers";
import Columns from "@/components/Columns";
import Facts from "@/components/Facts";
import ShiftCoverage from "@/components/Gps/ShiftCoverage";
import NotLoaded from "@/components/NotLoaded";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import DefectCard from "@/components/Shifts/DefectCard";
import Stack from "@/components/Stack";
import { useServerData } from "@/hooks/server/use-server-data";
import { useWholeList } from "@/hooks/server/use-server-list";
import { useNow } from "@/hooks/time/use-now";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useRego } from "@/hooks/vehicles/use-rego";
import { useText } from "@/locales/en/shifts-office";
import { useUser } from "@/stores/session";
import OdometerSheet from "./odometer-sheet";
import OfficeEndSheet from "./office-end-sheet";
import ShiftHistory from "./shift-history";
import { ShiftPills, distanceText, lengthText, readingText } from "./shift-measures";
import ShiftNotices from "./shift-notices";

export default function OfficeShift({ route }: ScreenProps<"OfficeShift">): ReactElement {
  const t = useText();
  const { dateTime } = useTimeText();
  const { shiftId } = route.params;
  const query = useServerData(shiftsApi.get, { params: { id: shiftId }, pollMs: 15 * SECOND });
  const defects = useWholeList(shiftsApi.listDefects, { query: { shiftId } });

  return (
    <Screen title={t("shift.title")} width="full" onRefresh={query.refetch}>
      <ServerData query={query}>
        {(shift) => (
          <>
            <ShiftNotices shift={shift} />
            <Columns>
              <Stack gap="xl">
                <Summary shift={shift} />
                <ShiftCoverage shiftId={shift.id} />
                <NotLoaded title={t("defects.title")} queries={[defects]} />
                {!!defects.data?.length && (
                  <Section title={t("defects.title")}>
                    {defects.data.map((defect) => (
                      <DefectCard key={defect.id} defect={defect} />
                    ))}
                  </Section>
                )}
                <ShiftHistory events={shift.events} />
                <RefusedRecords of={{ shiftId }} />
              </Stack>
              <Stack gap="xl">
                {shift.checklists.map(({ id, submittedAt, answers, ...template }) => (
                  <Section
                    key={id}
                    title={t("shift.checklist", { version: versionText(template) })}
                    hint={t("shift.submitted", { when: dateTime(submittedAt) })}
                  >
                    <ChecklistAnswers answers={answers} />
                  </Section>
                ))}
              </Stack>
            </Columns>
          </>
        )}
      </ServerData>
    </Screen>
  );
}

function Summary({ shift }: { shift: ShiftDetail }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const regoOf = useRego(shift.regos);
  const now = useNow(MINUTE);
  const { dateTime } = useTimeText();
  const mayEnterEnd = officeMayEnterEnd(useUser(), shift);
  const [isEnding, setEnding] = useState(false);
  const [isCorrecting, setCorrecting] = useState(false);
  const { startKm, endKm } = odometerInForce(shift);

  return (
    <Card
      variant="outlined"
      title={t("blocked.who", { name: shift.driverName, rego: shift.vehicleRego })}
      right={<ShiftPills shift={shift} />}
    >
      <Facts
        items={[
          { label: t("shift.trailers"), value: shift.trailerIds.map(regoOf).join(", ") },
          { label: t("shift.workStarted"), value: dateTime(shift.workStartAt) },
          { label: t("list.started"), value: dateTime(shift.startAt) },
          { label: t("shift.ended"), value: shift.endAt && dateTime(shift.endAt) },
          { label: t("list.length"), value: lengthText(shift, now) },
          { label: t("shift.startOdometer"), value: readingText(shift.startOdometer, startKm) },
          { label: t("shift.endOdometer"), value: readingText(shift.endOdometer, endKm) },
          { label: t("list.distance"), value: distanceText(shift) },
        ]}
      />
      <Row wrap>
        {mayEnterEnd && (
          <Button
            variant="secondary"
            size="small"
            label={t(shift.endAt ? "shift.correct" : "shift.end")}
            onPress={() => setEnding(true)}
            fit
          />
        )}
        <Button
          variant="secondary"
          size="small"
          label={t("odometer.correct")}
          onPress={() => setCorrecting(true)}
          fit
        />
        <Button
          variant="quiet"
          size="small"
          label={t("shift.fatigue")}
          onPress={() => navigation.navigate("DriverFatigue", { driverId: shift.driverId })}
          fit
        />
      </Row>
      {isEnding && <OfficeEndSheet shift={shift} onClose={() => setEnding(false)} />}
      {isCorrecting && (
        <OdometerSheet
          shift={shift}
          reading="start_odometer"
          onClose={() => setCorrecting(false)}
        />
      )}
    </Card>
  );
}
