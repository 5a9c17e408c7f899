import { formatNumber } from "@tjd/core/fields/numbers";
import type { Cause } from "../alerts/causes";
import { SENDER, type Sender } from "./queries";

export const workHeld: Cause<"work_held", Sender> = {
  kind: "work_held",
  subject: SENDER,
  isReworded: true,
  hasWorsened: (before, after) => Number(after.waiting) > Number(before.waiting),
  find({ id: driverId, orgId, name, waiting }) {
    const records = `${formatNumber(waiting)} ${waiting === 1 ? "record" : "records"}`;
    const message = `${name} is deactivated, and has ${records} to accept or set aside.`;
    return {
      alerts: waiting > 0 ? [{ orgId, driverId, message, detail: { waiting } }] : [],
      otherwise: "All decided",
    };
  },
};
