import {
  pairAnswers,
  questionKey,
  shiftQuestions,
  trailerQuestions,
  type Answer,
  type Question,
} from "@tjd/core/checklists/answers";
import { currentChecklist } from "@tjd/core/checklists/built-in";
import type { Checklist } from "@tjd/core/checklists/template";
import type { OpenDefect, OwnShift } from "@tjd/core/contracts/shifts";
import {
  driverBlocks,
  judgeInspection,
  prefilledFails,
  withDriverHolds,
  type Block,
} from "@tjd/core/shifts/gate";
import { latestShift } from "@tjd/core/shifts/states";
import type { Workset } from "../operation";
import type { StoredFile } from "../stored-file";
import { subjectsVoidedBy } from "./loads";

/** What is to be asked of the driver, and what open defects have already answered. */
export interface CheckPlan {
  checklist: Checklist;
  vehicleId: string;
  unitIds: string[];
  questions: Question[];
  prefilled: Answer[];
  /** Open on the units being checked. */
  defects: OpenDefect[];
  /** Fails about the driver that still stand from the last attempt. */
  holds: Block[];
  /** The outbox subjects of load checks that this combination voids, which must be sent first. */
  voids: string[];
}

/** A finished check with the device's verdict, which a later template or defect must not alter. */
export interface ShiftCheck {
  checklist: { templateId: string; templateVersion: number; answers: Answer[] };
  photos: StoredFile[];
  blocks: Block[];
  defects: OpenDefect[];
  voids: string[];
}

function plan(
  workset: Workset,
  ask: (items: Checklist["items"]) => Question[],
  scope: Pick<CheckPlan, "vehicleId" | "unitIds" | "holds" | "voids">,
  checklist = currentChecklist(workset.checklistTemplates, "shift"),
): CheckPlan {
  const questions = ask(checklist.items);
  const defects = workset.defects.filter((defect) => scope.unitIds.includes(defect.vehicleId));
  const prefilled = prefilledFails(questions, scope.vehicleId, defects);
  return { ...scope, checklist, questions, defects, prefilled };
}

export function planStart(
  workset: Workset,
  vehicleId: string,
  trailerIds: string[],
  begunOn?: Checklist,
): CheckPlan {
  const scope = {
    vehicleId,
    unitIds: [vehicleId, ...trailerIds],
    holds: driverBlocks(latestShift(workset.shifts)?.blocks ?? []),
    voids: subjectsVoidedBy(workset, { vehicleId, trailerIds }),
  };
  return plan(workset, (items) => shiftQuestions(items, trailerIds), scope, begunOn);
}

export function planSwap(
  workset: Workset,
  shift: OwnShift,
  trailerIds: string[],
  begunOn?: Checklist,
): CheckPlan {
  const coupled = trailerIds.filter((id) => !shift.trailerIds.includes(id));
  const scope = {
    vehicleId: shift.vehicleId,
    unitIds: coupled,
    holds: [],
    voids: subjectsVoidedBy(workset, { vehicleId: shift.vehicleId, trailerIds }),
  };
  return plan(workset, (items) => trailerQuestions(items, coupled), scope, begunOn);
}

export function finishCheck(
  { checklist, questions, prefilled, defects, holds, voids, ...units }: CheckPlan,
  given: { answers: Answer[]; photos: StoredFile[]; at: string },
): ShiftCheck {
  const answered = pairAnswers(questions, [...given.answers, ...prefilled]);
  const { blocks, found } = judgeInspection({ ...units, answered, openDefects: defects });
  return {
    checklist: {
      templateId: checklist.id,
      templateVersion: checklist.version,
      answers: answered.map(({ answer }) => answer),
    },
    photos: given.photos,
    voids,
    blocks: withDriverHolds(blocks, holds),
    defects: found.map(({ photoKeys: _photoKeys, ...fault }) => ({
      ...fault,
      id: `${questionKey(fault.itemId ?? "", fault.vehicleId)} ${given.at}`,
      openedAt: given.at,
    })),
  };
}
