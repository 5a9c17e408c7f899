import { DAY, HOUR, MINUTE } from "./units";

interface ZoneRule {
  standardMin: number;
  standardName: string;
  daylight?: { addsMin: number; name: string; endsAtStandardMin: number };
}

const daylight = (name: string): ZoneRule["daylight"] => ({
  addsMin: 60,
  name,
  endsAtStandardMin: 120,
});
const EASTERN: ZoneRule = { standardMin: 600, standardName: "AEST" };
const CENTRAL: ZoneRule = { standardMin: 570, standardName: "ACST" };
const SOUTH_EASTERN: ZoneRule = { ...EASTERN, daylight: daylight("AEDT") };
const SOUTH_CENTRAL: ZoneRule = { ...CENTRAL, daylight: daylight("ACDT") };

// A table, not Intl: phones' Intl is unreliable, and these rules have held since 2008.
const RULES = {
  "Australia/Sydney": SOUTH_EASTERN,
  "Australia/Melbourne": SOUTH_EASTERN,
  "Australia/Brisbane": EASTERN,
  "Australia/Adelaide": SOUTH_CENTRAL,
  "Australia/Perth": { standardMin: 480, standardName: "AWST" },
  "Australia/Hobart": SOUTH_EASTERN,
  "Australia/Darwin": CENTRAL,
  "Australia/Canberra": SOUTH_EASTERN,
  "Australia/Broken_Hill": SOUTH_CENTRAL,
  "Australia/Eucla": { standardMin: 525, standardName: "ACWST" },
  "Australia/Lord_Howe": {
    standardMin: 630,
    standardName: "LHST",
    daylight: { addsMin: 30, name: "LHDT", endsAtStandardMin: 90 },
  },
} satisfies Record<string, ZoneRule>;

export type Zone = keyof typeof RULES;
export const ZONES = Object.keys(RULES) as [Zone, ...Zone[]];

const APRIL = 3;
const OCTOBER = 9;

function firstSunday(year: number, month: number): number {
  const first = Date.UTC(year, month, 1);
  return first + ((7 - new Date(first).getUTCDay()) % 7) * DAY;
}

function daylightAt(zone: Zone, at: number): ZoneRule["daylight"] {
  const { standardMin, daylight: saving }: ZoneRule = RULES[zone];
  if (!saving) return undefined;
  const standardClock = at + standardMin * MINUTE;
  const year = new Date(standardClock).getUTCFullYear();
  const isSummer =
    standardClock < firstSunday(year, APRIL) + saving.endsAtStandardMin * MINUTE ||
    standardClock >= firstSunday(year, OCTOBER) + 2 * HOUR;
  return isSummer ? saving : undefined;
}

/** How far the zone's clocks are ahead of UTC at an instant, in milliseconds. */
export function zoneOffset(zone: Zone, at: number): number {
  return (RULES[zone].standardMin + (daylightAt(zone, at)?.addsMin ?? 0)) * MINUTE;
}

/** "AEST" or "AEDT". */
export function zoneAbbreviation(zone: Zone, at: number): string {
  return daylightAt(zone, at)?.name ?? RULES[zone].standardName;
}

/** "Broken Hill". */
export function zoneCity(zone: Zone): string {
  return zone.replace("Australia/", "").replace("_", " ");
}
