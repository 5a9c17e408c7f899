import type { RefusalEntries } from "../refusal-entry";

export const fatigueRefusals = {
  roster_backwards: {
    status: 400,
    reason: (position: number) => `Work entry ${position} ends before it starts`,
  },
  roster_too_long: {
    status: 400,
    reason: (days: number) => `The roster covers more than ${days} days`,
  },
  span_backwards: { status: 400, reason: "The end must be after the start" },
  span_in_future: { status: 400, reason: "Work and rest cannot be entered ahead of time" },
  span_too_long: {
    status: 400,
    reason: (days: number) => `One entry can cover at most ${days} days`,
  },
  work_outside_declaration: {
    status: 400,
    reason: "This work is outside the time being confirmed",
  },
  original_misfits: {
    status: 400,
    reason: "The original must cover the amended time, in order and with no gaps",
  },
  amendment_too_old: {
    status: 409,
    reason: (days: number) => `You can amend the last ${days} days. Ask the office to amend this`,
  },
  looser_limits_need_reason: {
    status: 400,
    reason: "Give a reason for limits that are looser than standard hours",
  },
} satisfies RefusalEntries;
