import { useNavigation } from "@react-navigation/native";
import { gpsApi } from "@tjd/core/contracts/gps";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import ServerData from "@/components/ServerData";
import { useServerData } from "@/hooks/server/use-server-data";
import { useText } from "@/locales/en/gps";
import Coverage from "./coverage";

/** For a shift's page. It holds no positions, so showing it is not a view of the trail. */
export default function ShiftCoverage({ shiftId }: { shiftId: string }): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const query = useServerData(gpsApi.coverage, { params: { id: shiftId } });
  return (
    <Card variant="outlined" title={t("trail.title")}>
      <ServerData query={query}>{(coverage) => <Coverage {...coverage} />}</ServerData>
      <Button
        label={t("trail.open")}
        icon="route"
        variant="secondary"
        fit
        onPress={() => navigation.navigate("Trail", { shiftId })}
      />
    </Card>
  );
}
