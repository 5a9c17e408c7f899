import { useNavigation } from "@react-navigation/native";
import type { Job } from "@tjd/core/contracts/jobs";
import { checkProof } from "@tjd/core/deliveries/rules";
import { checkDeletion } from "@tjd/core/jobs/assignment";
import { checkMove, undoTarget } from "@tjd/core/jobs/moves";
import { rightsOver } from "@tjd/core/jobs/rights";
import { isFinished, stepAfter } from "@tjd/core/jobs/states";
import { useState, type ReactElement } from "react";
import Button, { type Action } from "@/components/Button";
import Stack from "@/components/Stack";
import { useText as useJobText } from "@/locales/en/jobs";
import { useText } from "@/locales/en/jobs-office";
import { useUser } from "@/stores/session";
import EnterStepSheet from "./enter-step-sheet";
import { useJobCommands } from "./use-job-commands";

export default function JobActions({ job }: { job: Job }): ReactElement | null {
  const t = useText();
  const jobText = useJobText();
  const navigation = useNavigation();
  const rights = rightsOver(job, useUser());
  const { cancel, undo, remove } = useJobCommands(job);
  // Held from the tap, so that a step that the driver takes meanwhile does not change the sheet.
  const [entering, setEntering] = useState<Job["status"]>();
  if (isFinished(job.status)) return null;

  const next = stepAfter(job.status);
  const back = undoTarget(job.status);
  const actions: Action[] = [];
  if (rights.dispatchesForAssignee) {
    if (next && !checkMove(job, { to: next }, rights)) {
      const label = t("job.enter", { status: jobText(`status.${next}`) });
      actions.push({ label, icon: "arrow-forward", onPress: () => setEntering(next) });
    }
    if (!checkProof(job, rights)) {
      const onPress = (): void => navigation.navigate("PaperProof", { jobId: job.id });
      actions.push({ label: t("job.paper"), icon: "description", onPress });
    }
    if (back) actions.push({ label: t("job.undo"), icon: "undo", onPress: () => undo(back) });
  }
  if (rights.dispatchesForOwner) {
    actions.push(
      checkDeletion(job)
        ? { label: t("job.cancel"), icon: "block", onPress: cancel }
        : { label: t("job.delete"), icon: "delete", onPress: remove },
    );
  }
  if (actions.length === 0) return null;

  return (
    <Stack gap="sm">
      {actions.map((action) => (
        <Button key={action.icon} {...action} variant="secondary" />
      ))}
      {entering && (
        <EnterStepSheet job={job} to={entering} onClose={() => setEntering(undefined)} />
      )}
    </Stack>
  );
}
