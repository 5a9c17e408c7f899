import type { RefusalEntries } from "../refusal-entry";

export const vehicleRefusals = {
  rego_taken: { status: 409, reason: (rego: string) => `${rego} is already in your fleet` },
  vehicle_kind_fixed: {
    status: 409,
    reason:
      "A trailer cannot become a powered vehicle, nor the reverse. Retire it and add it again",
  },
} satisfies RefusalEntries;
