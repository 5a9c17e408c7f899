import { DAY, HOUR, MINUTE } from "../time/units";

/** In the order that breaks a tie between two breaches at the same instant. */
export const RULE_IDS = [
  "5.5h",
  "8h",
  "11h",
  "24h-work",
  "24h-rest",
  "7d-work",
  "7d-rest",
  "14d-work",
  "14d-night-rests",
] as const;
export type RuleId = (typeof RULE_IDS)[number];

/** Whose limit it is: the law's, the firm's, or the law's as a written diary rounds it. */
export const BASES = ["law", "company", "diary"] as const;
export type Basis = (typeof BASES)[number];

/** The values that a firm may set for its own rulebook. */
export interface CompanyLimits {
  workIn5h30Min: number;
  workIn8hMin: number;
  workIn11hMin: number;
  workIn24hMin: number;
  restIn24hMin: number;
  restBlockMin: number;
  rolling24h: boolean;
}

export const STANDARD_LIMITS: CompanyLimits = {
  workIn5h30Min: 315,
  workIn8hMin: 450,
  workIn11hMin: 600,
  workIn24hMin: 720,
  restIn24hMin: 420,
  restBlockMin: 15,
  rolling24h: true,
};

/** A rest of at least this many milliseconds, or one that holds a night rest. */
export type RestKind = number | "night";

export interface Rule {
  id: RuleId;
  period: number;
  /** The rest whose end starts a period. A rule that asks for rest is owed this after failing. */
  rest: RestKind;
  test: "work" | "work-and-pauses" | "unbroken-rest" | "night-rests";
  /** The most work allowed or the least rest needed; for night rests, how many. */
  amount: number;
  /** Whether a failure outlasts its period until the rest is taken. */
  owed: boolean;
  /** Whether any window counts, not just one that starts at the end of a rest. */
  rolling?: boolean;
}

/** One way of counting the same work. */
export interface Rulebook {
  basis: Basis;
  rules: Rule[];
  /** A stop shorter than this is a pause: it earns no rest. */
  restBlock: number;
  /** No breach is dated before this, so that changed limits never rescore the past. */
  from: number;
}

export const NIGHT_RESTS_NEEDED = 4;

export function isShortRule(id: RuleId): boolean {
  return id === "5.5h" || id === "8h" || id === "11h";
}

function shortRules(limits: CompanyLimits): Rule[] {
  const rule = (id: RuleId, hours: number, workMin: number): Rule => ({
    id,
    period: hours * HOUR,
    rest: limits.restBlockMin * MINUTE,
    test: "work-and-pauses",
    amount: workMin * MINUTE,
    owed: true,
  });
  return [
    rule("5.5h", 5.5, limits.workIn5h30Min),
    rule("8h", 8, limits.workIn8hMin),
    rule("11h", 11, limits.workIn11hMin),
  ];
}

const workRule = (id: RuleId, period: number, rest: RestKind, amount: number): Rule => ({
  id,
  period,
  rest,
  test: "work",
  amount,
  owed: false,
});

const restRule = (id: RuleId, period: number, rest: number): Rule => ({
  id,
  period,
  rest,
  test: "unbroken-rest",
  amount: rest,
  owed: true,
});

/** Standard hours for a solo driver. Nothing that a firm sets can change these. */
export const LEGAL_RULEBOOK: Rulebook = {
  basis: "law",
  restBlock: 15 * MINUTE,
  from: -Infinity,
  rules: [
    ...shortRules(STANDARD_LIMITS),
    workRule("24h-work", DAY, 7 * HOUR, 12 * HOUR),
    restRule("24h-rest", DAY, 7 * HOUR),
    workRule("7d-work", 7 * DAY, 24 * HOUR, 72 * HOUR),
    restRule("7d-rest", 7 * DAY, 24 * HOUR),
    workRule("14d-work", 14 * DAY, "night", 144 * HOUR),
    {
      id: "14d-night-rests",
      period: 14 * DAY,
      rest: "night",
      test: "night-rests",
      amount: NIGHT_RESTS_NEEDED,
      owed: true,
    },
  ],
};

export const DIARY_RULEBOOK: Rulebook = { ...LEGAL_RULEBOOK, basis: "diary" };

export function companyRulebook(limits: CompanyLimits, from: number): Rulebook {
  const restBlock = limits.restBlockMin * MINUTE;
  const longRest = limits.restIn24hMin * MINUTE;
  // A failing window can slide back to the end of a rest without losing any work, so a rolling
  // count needs only the windows that start there.
  const dayStartsAfter = limits.rolling24h ? restBlock : longRest;
  return {
    basis: "company",
    restBlock,
    from,
    rules: [
      ...shortRules(limits),
      {
        ...workRule("24h-work", DAY, dayStartsAfter, limits.workIn24hMin * MINUTE),
        test: "work-and-pauses",
        rolling: limits.rolling24h,
      },
      restRule("24h-rest", DAY, longRest),
    ],
  };
}
