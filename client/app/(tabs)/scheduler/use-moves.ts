import { jobsApi, type JobEdit } from "@tjd/core/contracts/jobs";
import {
  schedulerApi,
  type Board,
  type BoardJob,
  type JobOutlook,
} from "@tjd/core/contracts/scheduler";
import { isRed } from "@tjd/core/scheduler/flags";
import { iso } from "@tjd/core/time/iso";
import { useMemo, useState } from "react";
import { checkRequest } from "@/components/Scheduler/AssignmentFlags/query";
import { api } from "@/config/api";
import { writeToServer } from "@/hooks/server/writes";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/scheduler";
import { confirm } from "@/stores/questions";
import { toast } from "@/stores/toast";
import type { DropTarget } from "./drop-target";
import type { RowKind } from "./lanes";
import { crewAfterDrop } from "./pairing";

export type Plan = Pick<
  JobEdit,
  "driverId" | "vehicleId" | "plannedStart" | "workMinutes" | "assignmentReason"
>;

export interface Moves {
  /** The server's board, with the moves made since it was fetched. */
  board: Board;
  drop: (job: BoardJob, target: DropTarget) => Promise<void>;
  save: (job: BoardJob, plan: Plan) => Promise<void>;
  /** Asks first, and says whether it went ahead. */
  unschedule: (job: BoardJob) => Promise<boolean>;
}

const UNCHECKED: JobOutlook = { endAt: null, breaks: [], flags: [], earliestStart: null };

/** `askMore` opens the form on a drop that needs a reason, or a driver or vehicle. */
export function useMoves(
  fetched: Board,
  kind: RowKind,
  askMore: (job: BoardJob, proposed: Plan) => void,
): Moves {
  const t = useText();
  const { dateTime } = useTimeText();
  const [moved, setMoved] = useState<Record<string, BoardJob | undefined>>({});
  const show = (id: string, job?: BoardJob): void =>
    setMoved((others) => ({ ...others, [id]: job }));

  const board = useMemo(() => {
    const newest = (job: BoardJob): BoardJob =>
      (moved[job.id]?.version ?? 0) > job.version ? moved[job.id]! : job;
    return { ...fetched, jobs: fetched.jobs.map(newest) };
  }, [fetched, moved]);

  async function save(job: BoardJob, plan: Plan, outlook = UNCHECKED): Promise<void> {
    const saved = await writeToServer(jobsApi.edit, {
      params: { id: job.id },
      body: { ...plan, version: job.version },
    });
    show(job.id, { ...saved, ...outlook });
    const { number, driverName: driver, vehicleRego: vehicle } = saved;
    toast.success(
      driver && vehicle
        ? t("plan.saved", { number, driver, vehicle, start: dateTime(saved.plannedStart) })
        : t("plan.unscheduled", { number }),
    );
  }

  async function unschedule(job: BoardJob): Promise<boolean> {
    const agreed = await confirm({
      title: t("plan.confirmUnschedule", { number: job.number }),
      message: t("plan.confirmUnscheduleHint"),
      confirmLabel: t("plan.unschedule"),
      danger: true,
    });
    if (agreed) await save(job, { driverId: null, vehicleId: null });
    return agreed;
  }

  async function drop(job: BoardJob, { slot }: DropTarget): Promise<void> {
    if (!slot) return void (await unschedule(job));
    const plan = { ...crewAfterDrop(board, job, kind, slot), plannedStart: iso(slot.startAt) };
    const proposed = { ...job, ...plan };
    const isUnmoved =
      job.status !== "draft" &&
      Object.entries(plan).every(([field, value]) => job[field as keyof typeof plan] === value);
    if (isUnmoved) return;
    if (!plan.driverId) return askMore(job, plan);

    show(job.id, {
      ...proposed,
      ...UNCHECKED,
      status: "scheduled",
      onDriverPhone: false,
      version: job.version + 1,
    });
    try {
      const { refusal, ...outlook } = await api.call(
        schedulerApi.checkAssignment,
        checkRequest(proposed)!,
      );
      if (!refusal && plan.vehicleId && !outlook.flags.some(isRed))
        return await save(job, plan, outlook);
      if (refusal) toast.error(refusal);
      else askMore(job, plan);
    } catch (error) {
      toast.error(error);
    }
    show(job.id, job);
  }

  return { board, drop, save, unschedule };
}
