import { can } from "@tjd/core/access/roles";
import type { User } from "@tjd/core/contracts/accounts";
import { shiftsApi } from "@tjd/core/contracts/shifts";
import { currentShift } from "@tjd/core/shifts/states";
import { api } from "@/config/api";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/accounts-office";

/** Asks the server whether someone is on shift, and words what stopping them driving would do. */
export function useShiftWarning(): (person: User) => Promise<string | null> {
  const t = useText();
  const { dateTime } = useTimeText();
  return async (person) => {
    if (!can(person, "drive")) return null;
    const { items } = await api.call(shiftsApi.list, { query: { driverId: person.id } });
    const shift = currentShift(items);
    return (
      shift &&
      t("person.onShift", {
        name: person.name,
        rego: shift.vehicleRego,
        since: dateTime(shift.startAt),
      })
    );
  };
}
