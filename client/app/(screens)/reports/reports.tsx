import { reportsApi } from "@tjd/core/contracts/reports";
import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import { useWholeList } from "@/hooks/server/use-server-list";
import { refreshServerData } from "@/hooks/server/writes";
import { t } from "@/locales/en/reports";
import Builder from "./builder";
import { useOpenedReport } from "./use-opened-report";

export default function Reports({ route }: ScreenProps<"Reports">): ReactNode {
  const query = useWholeList(reportsApi.list);
  const { formKey, reportId, open, showSaved, setEdited } = useOpenedReport(route.params?.reportId);
  return (
    <Screen title={t("title")} onRefresh={refreshServerData}>
      <ServerData query={query}>
        {(reports) => (
          <Builder
            key={formKey}
            reports={reports}
            opened={reports.find(({ id }) => id === reportId)}
            onOpen={open}
            onSaved={showSaved}
            onEdited={setEdited}
          />
        )}
      </ServerData>
    </Screen>
  );
}
