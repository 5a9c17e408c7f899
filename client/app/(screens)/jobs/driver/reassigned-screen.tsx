import { useNavigation } from "@react-navigation/native";
import type { ReassignedJob } from "@tjd/core/contracts/jobs";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import DropSummary from "@/components/Jobs/DropSummary";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import Text from "@/components/Text";
import { useHandovers } from "@/hooks/jobs/use-handovers";
import { useText } from "@/locales/en/jobs";
import { syncNow } from "@/stores/outbox";
import { confirm } from "@/stores/questions";

/** A job that was taken off this driver with its freight on their truck. */
export default function ReassignedScreen({ job }: { job: ReassignedJob }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { id: jobId, number, handTo, hasConflict } = job;
  const action = hasConflict
    ? { label: t("active.home"), onPress: () => navigation.navigate("Home") }
    : { label: t("step.anyway"), onPress: () => navigation.navigate("Delivery", { jobId }) };
  const { waiting, markDone } = useHandovers();
  const endReminder = async (): Promise<void> => {
    const question = {
      title: t("reassigned.offTitle"),
      message: t("reassigned.offHint"),
      confirmLabel: t("reassigned.offConfirm"),
    };
    if (!(await confirm(question))) return;
    markDone(job);
    navigation.navigate("Home");
  };
  return (
    <Screen
      title={t("name", { number })}
      width="form"
      onRefresh={syncNow}
      footer={<Button {...action} variant={hasConflict ? "primary" : "secondary"} size="large" />}
    >
      {hasConflict ? (
        <Notice tone="warning" title={t("detail.conflict")} message={t("detail.conflictHint")} />
      ) : (
        <Notice
          tone="warning"
          title={t("reassigned.title")}
          message={handTo ? t("reassigned.handTo", { driver: handTo }) : t("reassigned.ring")}
        />
      )}
      <DropSummary job={job} />
      {!hasConflict && <Text tone="muted">{t("reassigned.anyway")}</Text>}
      {waiting.some(({ id }) => id === jobId) && (
        <Button label={t("reassigned.off")} variant="secondary" onPress={endReminder} />
      )}
    </Screen>
  );
}
