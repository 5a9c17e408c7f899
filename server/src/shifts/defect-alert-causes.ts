import type { Cause, Finding } from "../alerts/causes";
import { DEFECT, type DefectFacts } from "./alert-queries";

function untilCleared(defect: DefectFacts, applies: boolean, finds: string): Finding {
  const { id: defectId, orgId, shiftId, text, note, droppedNote } = defect;
  const said = [text, note, droppedNote && `Trailer dropped: ${droppedNote}`];
  const alert = {
    orgId,
    shiftId,
    driverId: defect.openedBy,
    occurredAt: defect.openedAt,
    detail: { defectId },
    message: `${defect.openedByName} reported ${finds}: ${said.filter(Boolean).join(". ")}`,
  };
  return {
    alerts: applies && defect.clearedAt === null ? [alert] : [],
    otherwise: `Cleared by ${defect.clearedByName}`,
  };
}

export const unitUnsafe: Cause<"critical_fail", DefectFacts> = {
  kind: "critical_fail",
  subject: DEFECT,
  find(defect) {
    // A fail that blocked a shift is announced by that shift's own alert, until its trailer is dropped.
    const isAnnounced = defect.itemId !== null && defect.checksBlocked > 0 && !defect.droppedNote;
    return untilCleared(
      defect,
      defect.critical === 1 && !isAnnounced,
      `${defect.rego} unsafe to drive`,
    );
  },
};

export const defectOpen: Cause<"defect_reported", DefectFacts> = {
  kind: "defect_reported",
  subject: DEFECT,
  find: (defect) => untilCleared(defect, defect.critical === 0, `a defect on ${defect.rego}`),
};
