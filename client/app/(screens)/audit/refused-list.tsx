import { useNavigation } from "@react-navigation/native";
import { accountsApi } from "@tjd/core/contracts/accounts";
import { auditApi } from "@tjd/core/contracts/audit";
import { useState, type ReactElement } from "react";
import RefusedRow from "@/components/Audit/RefusedRow";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import { namedOption } from "@/components/Inputs/options";
import SelectInput from "@/components/Inputs/SelectInput";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import ShowMore from "@/components/ShowMore";
import Stack from "@/components/Stack";
import { moreOf, useServerList, useWholeList } from "@/hooks/server/use-server-list";
import { t } from "@/locales/en/jobs-office";

/** Every refused record, with those that no job or shift can show, such as a defect's report. */
export default function RefusedList(): ReactElement {
  const navigation = useNavigation();
  const [userId, setUserId] = useState<string>();
  const records = useServerList(auditApi.listRefusedRecords, { query: { userId } });
  const people = useWholeList(accountsApi.listUsers);
  const jobButton = (jobId: string): ReactElement => (
    <Button
      label={t("refused.openJob")}
      variant="secondary"
      size="small"
      fit
      onPress={() => navigation.navigate("OfficeJob", { jobId })}
    />
  );

  return (
    <Screen title={t("refused.list")} width="form" onRefresh={records.refetch}>
      <SelectInput
        label={t("refused.by")}
        placeholder={t("refused.anyone")}
        options={(people.data ?? []).map(namedOption)}
        value={userId}
        onChange={setUserId}
        onClear={() => setUserId(undefined)}
      />
      <ServerData query={records}>
        {(items) => (
          <Stack gap="none">
            {items.length === 0 && (
              <EmptyState art="done" title={t("refused.none")} message={t("refused.noneHint")} />
            )}
            {items.map((record) => (
              <RefusedRow key={record.id} record={record}>
                {record.jobId !== null && !record.jobMissing && jobButton(record.jobId)}
              </RefusedRow>
            ))}
            <ShowMore onMore={moreOf(records)} />
          </Stack>
        )}
      </ServerData>
    </Screen>
  );
}
