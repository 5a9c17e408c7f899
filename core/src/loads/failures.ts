import { GOODS_CHECKS, type GoodsCheck, type GoodsDetails } from "./dangerous-goods";
import type { LoadChange } from "./voiding";
import { isOverBooked, isUnderBooked } from "./weight";

/** Anything that sends a load to a person, whatever the setting or authority. */
export type LoadFailure =
  | { kind: "item"; itemId: string; text: string }
  | { kind: "over_payload"; onBoardKg: number; limitKg: number }
  | { kind: "over_booked" | "under_booked"; weightKg: number; bookedKg: number }
  | { kind: "goods_undeclared" | "goods_not_found" | "goods_details_missing" | "photo_missing" }
  | { kind: "goods_check"; check: GoodsCheck }
  | { kind: "goods_licence"; holder: "driver" | "vehicle" }
  | { kind: "booking_changed"; changes: LoadChange[] };

/** What the driver found. */
export interface LoadFindings {
  answers: readonly { itemId: string; result: string }[];
  weightKg: number;
  dangerousGoods: boolean;
  goods: GoodsDetails | null;
}

/** What the findings are held against. */
export interface LoadSetting {
  items: readonly { id: string; text: string }[];
  booked: { weightKg: number; dangerousGoods: boolean };
  otherFreightKg: number;
  payloadLimitKg: number | null;
  goodsLicences: { driver: boolean; vehicle: boolean };
}

function itemFailures({ answers }: LoadFindings, { items }: LoadSetting): LoadFailure[] {
  const failedIds = new Set(answers.filter((a) => a.result === "fail").map((a) => a.itemId));
  return items
    .filter((item) => failedIds.has(item.id))
    .map((item) => ({ kind: "item", itemId: item.id, text: item.text }));
}

function weightFailures(weightKg: number, setting: LoadSetting): LoadFailure[] {
  const failures: LoadFailure[] = [];
  const onBoardKg = weightKg + setting.otherFreightKg;
  const { payloadLimitKg: limitKg } = setting;
  const bookedKg = setting.booked.weightKg;
  if (limitKg !== null && onBoardKg > limitKg) {
    failures.push({ kind: "over_payload", onBoardKg, limitKg });
  }
  if (isOverBooked(weightKg, bookedKg)) failures.push({ kind: "over_booked", weightKg, bookedKg });
  if (isUnderBooked(weightKg, bookedKg))
    failures.push({ kind: "under_booked", weightKg, bookedKg });
  return failures;
}

function goodsFailures(
  { dangerousGoods, goods }: LoadFindings,
  setting: LoadSetting,
): LoadFailure[] {
  const declared = setting.booked.dangerousGoods;
  if (!dangerousGoods) return declared ? [{ kind: "goods_not_found" }] : [];

  const failures: LoadFailure[] = declared ? [] : [{ kind: "goods_undeclared" }];
  if (!goods) return [...failures, { kind: "goods_details_missing" }];
  for (const check of GOODS_CHECKS) {
    if (goods.checks[check] === "fail") failures.push({ kind: "goods_check", check });
  }
  for (const holder of ["driver", "vehicle"] as const) {
    if (goods.largeReceptacle && !setting.goodsLicences[holder]) {
      failures.push({ kind: "goods_licence", holder });
    }
  }
  return failures;
}

export function findFailures(findings: LoadFindings, setting: LoadSetting): LoadFailure[] {
  return [
    ...itemFailures(findings, setting),
    ...weightFailures(findings.weightKg, setting),
    ...goodsFailures(findings, setting),
  ];
}

/** One that was there to be found, unlike a change that the device had not heard of. */
export type DockFailure = Exclude<LoadFailure, { kind: "booking_changed" }>;

export function failuresAtDock(failures: readonly LoadFailure[]): DockFailure[] {
  return failures.filter((failure) => failure.kind !== "booking_changed");
}

/** What the office had changed by the time that a check arrived. */
export function changesMissed(failures: readonly LoadFailure[]): LoadChange[] {
  return failures.flatMap((failure) => (failure.kind === "booking_changed" ? failure.changes : []));
}
