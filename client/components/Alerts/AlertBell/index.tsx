import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import IconButton from "@/components/IconButton";
import { useOpenAlerts, useOwnAlerts } from "@/hooks/alerts/use-alerts";
import { useArea } from "@/hooks/navigation/use-area";
import { useText } from "@/locales/en/alerts";

function Bell({ count = 0 }: { count?: number }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications"
      label={t("bell", { count })}
      badge={count}
      onPress={() => navigation.navigate("Alerts")}
    />
  );
}

const DriverBell = (): ReactElement => <Bell count={useOwnAlerts().unseen.length} />;
const OfficeBell = (): ReactElement => <Bell count={useOpenAlerts().data?.length} />;

/** For a header. It counts a driver's unseen alerts, or the office's open ones. */
export default function AlertBell(): ReactElement {
  return useArea().area === "driver" ? <DriverBell /> : <OfficeBell />;
}
