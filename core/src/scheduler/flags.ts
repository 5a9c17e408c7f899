/** Red needs a recorded reason, amber only warns, and grey says what could not be checked. */
export type FlagLevel = "red" | "amber" | "grey";

export const FLAG_LEVEL = {
  licence_expired: "red",
  licence_expiring: "red",
  document_expired: "red",
  critical_defect: "red",
  inactive: "red",
  fatigue: "red",
  no_licence: "amber",
  licence_class: "amber",
  induction_due: "amber",
  overlap: "amber",
  overweight: "amber",
  outside_window: "amber",
  fatigue_unchecked: "grey",
  fatigue_partial: "grey",
} as const satisfies Record<string, FlagLevel>;

type FlagKind = keyof typeof FLAG_LEVEL;
export const FLAG_KINDS = Object.keys(FLAG_LEVEL) as [FlagKind, ...FlagKind[]];

export interface Flag {
  kind: FlagKind;
  /** A sentence with no full stop, so that several can be joined. */
  text: string;
}

export const isRed = (flag: Flag): boolean => FLAG_LEVEL[flag.kind] === "red";

export function worstFirst(flags: Flag[]): Flag[] {
  return flags.sort((a, b) => FLAG_KINDS.indexOf(a.kind) - FLAG_KINDS.indexOf(b.kind));
}
