import { useNavigation } from "@react-navigation/native";
import { reportsApi } from "@tjd/core/contracts/reports";
import { useState, type ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import { useWholeList } from "@/hooks/server/use-server-list";
import { refreshServerData } from "@/hooks/server/writes";
import { t } from "@/locales/en/reports";
import Builder from "./builder";

export default function Reports({ route }: ScreenProps<"Reports">): ReactNode {
  const navigation = useNavigation();
  const query = useWholeList(reportsApi.list);

  // Opening a report starts a fresh form. Saving one only changes the address.
  const [openings, setOpenings] = useState(0);
  const showInAddress = (reportId?: string): void => navigation.setParams({ reportId } as never);
  const open = (reportId?: string): void => {
    showInAddress(reportId);
    setOpenings((count) => count + 1);
  };
  return (
    <Screen title={t("title")} onRefresh={refreshServerData}>
      <ServerData query={query}>
        {(reports) => (
          <Builder
            key={openings}
            reports={reports}
            opened={reports.find(({ id }) => id === route.params?.reportId)}
            onOpen={open}
            onSaved={showInAddress}
          />
        )}
      </ServerData>
    </Screen>
  );
}
