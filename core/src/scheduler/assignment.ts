import { atField, refuse, type Refusal } from "../refusals";
import { nameOf, type Facts, type PlannedJob } from "./facts";
import { isRed, worstFirst, type Flag } from "./flags";
import { outlooksOf, type Outlook } from "./outlook";

export interface Assessment extends Outlook {
  /** No reason lets the assignment go ahead. */
  refusal: Refusal | null;
}

const breachIn = (outlook: Outlook | undefined): Flag | undefined =>
  outlook?.flags.find((flag) => flag.kind === "fatigue");

/**
 * The outlook of a job once it joins the plan, in place of its earlier self if that is there.
 * It also answers for any later job of the driver's that it would push into a breach.
 */
export function assess(job: PlannedJob, plan: readonly PlannedJob[], facts: Facts): Assessment {
  const others = plan.filter((other) => other.id !== job.id);
  const isOwn = (other: PlannedJob): boolean => other.driverId === job.driverId;
  const before = new Map(outlooksOf(plan.filter(isOwn), facts));
  const after = new Map(outlooksOf([...others, job], facts));
  const outlook = after.get(job.id)!;
  const knockOn = others.filter(isOwn).flatMap((other): Flag[] => {
    const breach = breachIn(after.get(other.id));
    return breach && !breachIn(before.get(other.id))
      ? [{ ...breach, text: `${breach.text}, during ${nameOf(other)}` }]
      : [];
  });
  const isUnlicensed = outlook.flags.some((flag) => flag.kind === "licence_expired");
  const refusal = isUnlicensed
    ? atField("driverId", refuse("driver_licence_expired", facts.drivers.get(job.driverId)!.name))
    : null;
  return { ...outlook, flags: worstFirst([...outlook.flags, ...knockOn]), refusal };
}

/** An expired licence always refuses. Any other red flag refuses unless there is a reason. */
export function checkAssessment(
  { refusal, flags }: Assessment,
  reason: string | undefined,
): Refusal | null {
  if (refusal) return refusal;
  const red = flags.filter(isRed).map((flag) => flag.text);
  return red.length === 0 || reason
    ? null
    : atField("assignmentReason", refuse("assignment_flagged", red.join(". ")));
}
