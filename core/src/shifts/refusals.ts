import type { RefusalEntries } from "../refusal-entry";

export const shiftRefusals = {
  shift_unlicensed: { status: 409, reason: "Licence expired: a shift cannot start" },
  not_a_powered_vehicle: {
    status: 400,
    reason: (rego: string) => `${rego} is a trailer. Choose the vehicle that tows it`,
  },
  not_a_trailer: { status: 400, reason: (rego: string) => `${rego} is not a trailer` },
  shift_not_blocked: { status: 409, reason: "This shift is no longer blocked" },
  shift_code_not_issued: {
    status: 409,
    reason: "Nobody in the office issued this code, so the shift is still blocked",
  },
  shift_block_unseen: {
    status: 409,
    reason: "The shift is still blocked, by something that the approver was not shown",
  },
  shift_already_ended: { status: 409, reason: "This shift has already been ended" },
  shift_ends_before_start: { status: 400, reason: "The end must be after the shift's start" },
  shift_ends_in_future: { status: 400, reason: "The end cannot be in the future" },
  work_starts_too_early: {
    status: 400,
    reason: (hours: number) =>
      `Work cannot start over ${hours} hours before its shift. Enter earlier work in the Rest log`,
  },
  shift_too_old_to_correct: {
    status: 403,
    reason: "Only the office can correct a shift that ended over 7 days ago",
  },
  odometer_not_queried: { status: 409, reason: "This reading is not waiting to be confirmed" },
  odometer_runs_backwards: {
    status: 400,
    reason: (start: string, end: string) => `The shift cannot start at ${start} and end at ${end}`,
  },
  defect_already_cleared: { status: 409, reason: "This defect has already been cleared" },
} satisfies RefusalEntries;
