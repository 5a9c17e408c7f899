import type { LivePosition } from "@tjd/core/contracts/gps";
import type { Defect, Shift, ShiftDetail } from "@tjd/core/contracts/shifts";
import type { Block } from "@tjd/core/shifts/gate";
import { odometerInForce } from "@tjd/core/shifts/readings";
import { ODOMETER_FLAGS, SHIFT_STATUSES, STALE_AFTER } from "@tjd/core/shifts/states";
import type { Seen, Survey } from "./survey";
import { everyRow, nowAt, reportRows } from "./world";

const hasDefect = ({ vehicleId, text }: Block, defects: Defect[]): boolean =>
  defects.some((one) => one.critical && one.vehicleId === vehicleId && one.text === text);

/** Its driver left it blocked, and neither a repair nor their next check has dealt with that. */
async function wasLeftUnsafe(
  { office }: Seen,
  shift: Shift,
  all: Shift[],
  open: Defect[],
): Promise<boolean> {
  const { id, driverId, startAt, endAt } = shift;
  if (endAt === null || shift.blocks.length === 0) return false;
  const { events } = await office.get<ShiftDetail>(`/shifts/${id}`);
  const checkHeardAt = events.findLast(({ kind }) => kind === "blocked")!.receivedAt;
  const known = open.filter(({ openedAt, shiftId }) =>
    [openedAt, all.find((one) => one.id === shiftId)?.receivedAt ?? openedAt].every(
      (heardAt) => heardAt <= endAt || heardAt <= checkHeardAt,
    ),
  );
  const next = all.findLast((one) => one.driverId === driverId && one.startAt > startAt);
  const checkedAgain = next ? [null, next.vehicleId, ...next.trailerIds] : [];
  return shift.blocks
    .filter(({ vehicleId }) => !checkedAgain.includes(vehicleId))
    .some((block) => block.vehicleId === null || hasDefect(block, known));
}

function surveyShift(seen: Seen, survey: Survey, shift: Shift, open: Defect[]): void {
  const { id, status, startAt, blocks, flags } = shift;
  survey.status(`shift ${startAt}`, { list: status });
  survey.status(`distance ${startAt}`, { page: odometerInForce(shift).distanceKm });
  for (const reading of ODOMETER_FLAGS)
    if (flags.includes(reading)) survey.cause("odometer_flag", id);
  if (status === "closed") return;

  const isHeld = blocks.some((block) => block.vehicleId === null || hasDefect(block, open));
  const isActive = seen.driverIds.includes(shift.driverId);
  survey.status(`shift ${startAt}`, {
    defects: isHeld ? "blocked" : "open",
    people: isActive ? status : "closed",
  });
  if (status === "blocked") survey.cause("critical_fail", id, "is blocked");
  if (nowAt(seen) - Date.parse(startAt) >= STALE_AFTER) survey.cause("shift_stale", id);
}

/** A defect from a check is told by its shift's alert, unless the driver dropped its trailer to go on. */
async function hasOwnAlert(
  { office, trailer }: Seen,
  defect: Defect,
  shifts: Shift[],
): Promise<boolean> {
  if (defect.itemId === null) return true;
  if (defect.vehicleId !== trailer.id) return false;
  for (const { id } of shifts) {
    const { events } = await office.get<ShiftDetail>(`/shifts/${id}`);
    if (
      events.some(({ summary, at }) => summary.includes("leaving behind") && at > defect.openedAt)
    )
      return true;
  }
  return false;
}

async function surveyDefects(
  seen: Seen,
  survey: Survey,
  open: Defect[],
  shifts: Shift[],
): Promise<void> {
  survey.members("open defects", { office: open });
  for (const { user, defects } of seen.phones)
    survey.members("open defects", { [user.name]: defects });
  const rows = await reportRows(seen, "defects", ["open"]);
  survey.count("open defects", rows.filter((row) => row.open).length, open);
  for (const { id, flags } of seen.board.vehicles) {
    survey.status(`grounding of ${id}`, {
      board: flags.some(({ kind }) => kind === "critical_defect"),
      defects: open.some(({ vehicleId, critical }) => critical && vehicleId === id),
    });
  }
  for (const defect of open) {
    if (!defect.critical) survey.cause("defect_reported", defect.id);
    else if (await hasOwnAlert(seen, defect, shifts)) survey.cause("critical_fail", defect.id);
  }
}

export async function surveyShifts(seen: Seen, survey: Survey): Promise<void> {
  const { office, phones } = seen;
  const shifts = await everyRow<Shift>(office, "/shifts");
  const open = await everyRow<Defect>(office, "/defects?open=true");
  for (const shift of shifts) {
    surveyShift(seen, survey, shift, open);
    if (await wasLeftUnsafe(seen, shift, shifts, open)) survey.cause("critical_fail", shift.id);
  }
  for (const status of SHIFT_STATUSES) {
    survey.members(`${status} shifts`, {
      filter: await everyRow(office, `/shifts?status=${status}`),
      all: shifts.filter((shift) => shift.status === status),
    });
  }
  const onMap = await office.list<LivePosition>("/live-positions");
  survey.members("open shifts", { map: onMap.map(({ shiftId }) => ({ id: shiftId })) });
  for (const { startAt, status } of phones.flatMap((phone) => phone.shifts))
    survey.status(`shift ${startAt}`, { phone: status });
  for (const row of await reportRows(seen, "shifts", ["startAt", "status", "distanceKm"])) {
    survey.status(`shift ${row.startAt}`, { report: row.status });
    survey.status(`distance ${row.startAt}`, { report: row.distanceKm });
  }
  await surveyDefects(seen, survey, open, shifts);
}
