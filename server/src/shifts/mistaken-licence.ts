import { licenceValidity } from "@tjd/core/compliance/licence";
import { dateIn } from "@tjd/core/time/calendar";
import type { Ending } from "../alerts/causes";
import type { LicenceSpell } from "../compliance/queries";
import { fromJson } from "../db/table";
import type { Write } from "../http/context";
import { SHIFT, type ShiftFacts } from "./alert-queries";
import { eventsOf, recordEvent } from "./event-queries";
import { setFlag } from "./flags";
import { unlicensedShiftsOf } from "./licence-queries";

const WAS_A_MISTAKE = "The expired licence was entered by mistake";

/** Clears the shifts that were flagged only because of a licence that is now withdrawn. */
export async function clearMistakenFlags(
  write: Write,
  { driverId, from, until, licences }: LicenceSpell,
  note: string,
): Promise<void> {
  const { db, now, caller } = write;
  for (const shift of await unlicensedShiftsOf(db, driverId)) {
    const flagging = (await eventsOf(db, shift.id)).findLast(
      ({ kind }) => kind === "licence_expired",
    );
    const flaggedAt = flagging ? Date.parse(flagging.receivedAt) : shift.receivedAt;
    const { state } = licenceValidity(licences, dateIn(caller.timezone, shift.endAt ?? now));
    if (flaggedAt < from || flaggedAt > until || state === "expired") continue;
    await recordEvent(write, shift, {
      kind: "licence_withdrawn",
      at: now,
      byUserId: caller.id,
      summary: WAS_A_MISTAKE,
      note,
    });
    await setFlag(write, shift, "licence_expired", false);
  }
}

export const licenceWasMistaken: Ending<ShiftFacts> = {
  kind: "unlicensed_shift",
  subject: SHIFT,
  resolution: ({ flags }) => (fromJson(flags).includes("licence_expired") ? null : WAS_A_MISTAKE),
};
