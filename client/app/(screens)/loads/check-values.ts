import type { Question } from "@tjd/core/checklists/answers";
import type { DriverJob } from "@tjd/core/contracts/jobs";
import type { OwnLoadCheck } from "@tjd/core/contracts/loads";
import { GOODS_CHECKS, type GoodsDetails } from "@tjd/core/loads/dangerous-goods";
import type { LoadFailure, LoadFindings } from "@tjd/core/loads/failures";
import type { WeightSource } from "@tjd/core/loads/weight";
import type { DefaultValues } from "react-hook-form";
import {
  draftFiles,
  draftsFrom,
  toAnswers,
  type AnswerDrafts,
} from "@/components/Checklists/ChecklistItems/drafts";
import type { FormJob } from "@/hooks/jobs/held-job";
import type { LoadCheckEntry } from "@/sync/operations/load-check-payload";
import { keysOf, type StoredFile } from "@/sync/stored-file";

export interface CheckValues {
  /** The job as the driver last took it in. */
  jobSeen: FormJob;
  answers: AnswerDrafts;
  weightKg: number;
  weightSource: WeightSource;
  dangerousGoods: "yes" | "no";
  goods: Omit<GoodsDetails, "largeReceptacle">;
  largeReceptacle: "yes" | "no";
  photos: StoredFile[];
}

const WEIGHT_FAILURES: LoadFailure["kind"][] = ["over_payload", "over_booked", "under_booked"];

/** A new attempt keeps what passed last time, but none of its photos. */
export function startingValues(
  job: DriverJob,
  questions: Question[],
  previous: OwnLoadCheck | undefined,
): DefaultValues<CheckValues> {
  const passed = previous?.answers.filter(({ result }) => result !== "fail") ?? [];
  const goods = previous?.goods;
  const passedChecks = GOODS_CHECKS.map((check) => [
    check,
    goods?.checks[check] === "fail" ? undefined : goods?.checks[check],
  ]);
  const weightHolds =
    previous?.bookedKg === job.weightKg &&
    !previous.failures.some(({ kind }) => WEIGHT_FAILURES.includes(kind));
  return {
    jobSeen: job,
    answers: draftsFrom(questions, passed),
    weightKg: weightHolds ? previous.weightKg : undefined,
    weightSource: previous?.weightSource ?? undefined,
    dangerousGoods: job.dangerousGoods || previous?.dangerousGoods ? "yes" : "no",
    goods: {
      unit: "L",
      ...goods,
      checks: Object.fromEntries(passedChecks),
    },
    largeReceptacle: goods ? (goods.largeReceptacle ? "yes" : "no") : undefined,
    photos: [],
  };
}

export function findingsOf(
  values: CheckValues,
  questions: Question[],
): LoadFindings & Pick<LoadCheckEntry, "answers"> {
  const dangerousGoods = values.dangerousGoods === "yes";
  return {
    answers: toAnswers(questions, values.answers),
    weightKg: Number(values.weightKg) || 0,
    dangerousGoods,
    goods: dangerousGoods
      ? { ...values.goods, largeReceptacle: values.largeReceptacle === "yes" }
      : null,
  };
}

export function photosIn(
  values: CheckValues,
  questions: Question[],
): Pick<LoadCheckEntry, "files" | "photoKeys"> {
  return {
    files: [...values.photos, ...draftFiles(questions, values.answers)],
    photoKeys: keysOf(values.photos),
  };
}
