import { backupApi } from "@tjd/core/contracts/backup";
import { BACKUP_OVERDUE_DAYS } from "@tjd/core/limits";
import { DAY, MINUTE } from "@tjd/core/time/units";
import type { ReactElement } from "react";
import Notice from "@/components/Notice";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import Text from "@/components/Text";
import { useServerData } from "@/hooks/server/use-server-data";
import { useNow } from "@/hooks/time/use-now";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/accounts-office";

const OVERDUE_MS = BACKUP_OVERDUE_DAYS * DAY;

function BackupAge({ at }: { at: string | null }): ReactElement {
  const t = useText();
  const now = useNow(MINUTE);
  const { dateTime, ago } = useTimeText();
  const last = at ? t("backup.last", { when: dateTime(at), ago: ago(at) }) : t("backup.never");
  if (at && now - Date.parse(at) <= OVERDUE_MS) return <Text>{last}</Text>;
  return <Notice tone="warning" title={last} message={t("backup.ask")} />;
}

export default function LastBackup(): ReactElement {
  const t = useText();
  const query = useServerData(backupApi.status);
  return (
    <Section title={t("backup.title")}>
      <ServerData query={query}>{({ lastBackupAt }) => <BackupAge at={lastBackupAt} />}</ServerData>
    </Section>
  );
}
