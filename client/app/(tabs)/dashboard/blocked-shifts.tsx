import { useNavigation } from "@react-navigation/native";
import { shiftsApi } from "@tjd/core/contracts/shifts";
import { SECOND } from "@tjd/core/time/units";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Grid from "@/components/Grid";
import NotLoaded from "@/components/NotLoaded";
import Row from "@/components/Row";
import Section from "@/components/Section";
import OverrideButton from "@/components/Shifts/OverrideButton";
import ShiftBlocks from "@/components/Shifts/ShiftBlocks";
import Text from "@/components/Text";
import { useWholeList } from "@/hooks/server/use-server-list";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/shifts-office";

/** Drivers waiting for an override. Draws nothing when there are none. */
export default function BlockedShifts(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { ago } = useTimeText();
  const list = useWholeList(shiftsApi.list, { query: { status: "blocked" }, pollMs: 5 * SECOND });
  const notLoaded = <NotLoaded title={t("blocked.heading")} queries={[list]} />;
  if (!list.data?.length) return notLoaded;

  return (
    <Section title={t("blocked.heading")}>
      {notLoaded}
      <Grid minWidth={320}>
        {list.data.map((shift) => (
          <Card
            key={shift.id}
            tone="danger"
            title={t("blocked.who", { name: shift.driverName, rego: shift.vehicleRego })}
            right={<Text tone="muted">{ago(shift.startAt)}</Text>}
          >
            <ShiftBlocks blocks={shift.blocks} regos={shift.regos} />
            <Row wrap>
              <OverrideButton shift={shift} />
              <Button
                variant="quiet"
                size="small"
                label={t("blocked.view")}
                onPress={() => navigation.navigate("OfficeShift", { shiftId: shift.id })}
                fit
              />
            </Row>
          </Card>
        ))}
      </Grid>
    </Section>
  );
}
