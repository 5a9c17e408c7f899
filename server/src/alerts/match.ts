import { fromJson, toJson } from "../db/table";
import type { Work } from "../http/context";
import type { Cause, Identified, StoredAlert, TrueAlert } from "./causes";
import { rowFor } from "./raise";
import { insertAlert, resolveAlert, updateAlert } from "./write-queries";

type Named = TrueAlert & { refId: string };

function sharesKey(stored: StoredAlert, { orgId, refId, occasion }: Named): boolean {
  return (
    stored.orgId === orgId &&
    stored.refId === refId &&
    stored.occasion === (occasion ?? stored.occasion)
  );
}

/** A driver who takes over has not been told. */
function hasTold(stored: StoredAlert, { audience = "office", driverId }: Named): boolean {
  return stored.audience === audience && (audience === "office" || stored.driverId === driverId);
}

async function reword(
  work: Work,
  cause: Cause,
  stored: StoredAlert,
  { message, detail = {} }: Named,
): Promise<void> {
  if (!cause.isReworded || stored.message === message) return;
  const isWorse = cause.hasWorsened?.(fromJson(stored.detail), detail);
  await updateAlert(work.db, stored.id, {
    message,
    detail: toJson(detail),
    ...(isWorse && { acknowledgedBy: null, acknowledgedAt: null }),
  });
}

/**
 * Raises and resolves one subject's alerts of one kind, so that the unresolved ones are those whose
 * cause is true. `known` holds its alerts so far. Gives when time alone may next change them.
 */
export async function matchAlerts<Facts extends Identified>(
  work: Work,
  cause: Cause<Cause["kind"], Facts>,
  facts: Facts,
  known: StoredAlert[],
): Promise<number> {
  const { db, now } = work;
  const { kind } = cause;
  const { alerts, missed = [], otherwise, holdsUntil } = await cause.find(facts, work);
  const stored = known.filter((alert) => alert.kind === kind);
  const outlived = new Set(stored.filter(({ resolvedAt }) => resolvedAt === null));

  for (const found of alerts) {
    const alert = { kind, refId: facts.id, ...found };
    const earlier = stored.filter((one) => sharesKey(one, alert));
    const standing = earlier.find((one) => outlived.has(one) && hasTold(one, alert));
    if (standing) {
      outlived.delete(standing);
      await reword(work, cause, standing, alert);
    } else {
      await insertAlert(db, { ...rowFor(alert, now), recurrence: earlier.length });
    }
  }
  for (const { resolution, ...found } of missed) {
    const alert = { kind, refId: facts.id, ...found };
    if (!stored.some((one) => sharesKey(one, alert)))
      await insertAlert(db, { ...rowFor(alert, now), resolution, resolvedAt: now });
  }
  for (const alert of outlived) {
    const resolution = typeof otherwise === "string" ? otherwise : await otherwise(alert);
    if (resolution) await resolveAlert(work, alert.id, resolution);
  }
  return holdsUntil ?? Infinity;
}
