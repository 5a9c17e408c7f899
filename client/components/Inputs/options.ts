import { ZONES, zoneCity } from "@tjd/core/time/zones";
import type { Option } from "./parts/props";

/** For a value that is its own label, such as a licence class. */
export function plainOption<Value extends string>(value: Value): Option<Value> {
  return { value, label: value };
}

export function namedOption({ id, name }: { id: string; name: string }): Option {
  return { value: id, label: name };
}

export const ZONE_OPTIONS = ZONES.map((zone) => ({ value: zone, label: zoneCity(zone) }));
