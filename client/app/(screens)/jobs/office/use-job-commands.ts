import { useNavigation } from "@react-navigation/native";
import { jobsApi, type Job, type NewJobEvent } from "@tjd/core/contracts/jobs";
import { isOnBoard, type JobStatus } from "@tjd/core/jobs/states";
import { useIfFocused } from "@/hooks/navigation/use-if-focused";
import { writeToServer } from "@/hooks/server/writes";
import { t as jobText } from "@/locales/en/jobs";
import { t } from "@/locales/en/jobs-office";
import { askReason, confirm } from "@/stores/questions";
import { toast } from "@/stores/toast";

interface JobCommands {
  move: (event: Omit<NewJobEvent, "jobId">) => Promise<unknown>;
  cancel: () => Promise<unknown>;
  undo: (to: JobStatus) => Promise<unknown>;
  remove: () => Promise<void>;
}

/** What a dispatcher can do to a job. Those that cannot be taken back ask first. */
export function useJobCommands({ id, number, status, version }: Job): JobCommands {
  const navigation = useNavigation();
  const ifFocused = useIfFocused();
  const move = (event: Omit<NewJobEvent, "jobId">): Promise<unknown> =>
    writeToServer(jobsApi.move, { body: { ...event, jobId: id, jobVersion: version } });
  return {
    move,
    cancel: () =>
      askReason({
        title: t("job.cancelTitle", { number }),
        message: t(isOnBoard(status) ? "job.cancelLoaded" : "job.cancelHint"),
        confirmLabel: t("job.cancel"),
        cancelLabel: t("job.keep"),
        danger: true,
        async onSubmit(reason) {
          await move({ status: "cancelled", reason });
          toast.success(t("job.cancelled", { number }));
        },
      }),
    undo: (to) =>
      askReason({
        title: t("job.undo"),
        message: t("job.undoHint", { number, status: jobText(`status.${to}`) }),
        confirmLabel: t("job.undo"),
        async onSubmit(reason) {
          await move({ status: to, undo: true, reason });
          toast.success(t("event.undone", { status: jobText(`status.${to}`) }));
        },
      }),
    async remove() {
      const agreed = await confirm({
        title: t("job.deleteTitle", { number }),
        message: t("job.deleteHint"),
        confirmLabel: t("job.delete"),
        cancelLabel: t("job.keep"),
        danger: true,
      });
      if (!agreed) return;
      await writeToServer(jobsApi.remove, { params: { id } });
      toast.success(t("job.deleted", { number }));
      ifFocused(navigation.goBack);
    },
  };
}
