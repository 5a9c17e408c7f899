import type { RefusalEntries } from "../refusal-entry";

export const schedulerRefusals = {
  driver_licence_expired: {
    status: 409,
    reason: (driver: string) => `${driver} cannot be scheduled: their licence has expired`,
  },
  assignment_flagged: {
    status: 409,
    reason: (flags: string) => `${flags}. Give a reason to go ahead`,
  },
} satisfies RefusalEntries;
