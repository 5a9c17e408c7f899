import { FIRST_EPOCH } from "@tjd/core/data-epoch";
import { formatDateTime } from "@tjd/core/time/format";
import { SECOND } from "@tjd/core/time/units";
import type { Zone } from "@tjd/core/time/zones";
import { raiseAlert } from "../alerts/raise";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import type { Db } from "../db/schema";
import { readServerFact, setServerFact } from "../db/server-facts";
import { fatigueDrivers } from "../fatigue/driver-queries";
import type { Epoch, Server, Work } from "../http/context";
import { transact } from "../http/transact";
import { keepEveryFile } from "../media/loose-queries";
import { allFirms, skipJobNumbers, takeServerFact } from "./queries";
import { forgetSweptFiles } from "./swept-files";

const EPOCH = "epoch";
export const RESTORED_FROM = "restoredFrom";

export const NEVER_RESTORED: Epoch = { id: FIRST_EPOCH, startedAt: 0, firstJobVersion: 0 };

// What was issued after the backup is unknown, and the same backup may be restored twice. So numbers
// and versions move on with the clock, faster than a firm uses them.
const SPARE = 1_000;
const JOB_NUMBER_EVERY = 30 * SECOND;
const JOB_VERSION_EVERY = 10 * SECOND;

/** Has the next process to open these records start a new epoch. It suits any release's tables. */
export function markRestored(db: Db, backupTakenAt: string): Promise<void> {
  return setServerFact(db, RESTORED_FROM, backupTakenAt);
}

async function storedEpoch(db: Db): Promise<Epoch> {
  const stored = await readServerFact(db, EPOCH);
  return stored ? JSON.parse(stored) : NEVER_RESTORED;
}

async function tellFirm(
  work: Work,
  { id: orgId, timezone }: { id: string; timezone: Zone },
  refId: string,
  takenAt: number,
): Promise<void> {
  const [from, to] = [takenAt, work.now].map((at) => formatDateTime(timezone, at));
  await raiseAlert(work, {
    kind: "data_restored",
    orgId,
    refId,
    message:
      `Check ${from} to ${to}. What the office entered then is gone: enter jobs, approvals, ` +
      "documents and changes to people's access again. Drivers' phones send their own records " +
      "again, and any that no longer fit are kept as recorded, not applied.",
  });
  for (const { id: driverId, drives } of await fatigueDrivers(work.db, { orgId })) {
    if (!drives) continue;
    await raiseAlert(work, {
      kind: "restore_news",
      orgId,
      refId,
      occasion: driverId,
      audience: "driver",
      driverId,
      message: `The server went back to ${from}. The device that you used since then sends your records again. Check your jobs, work and rest.`,
    });
  }
  await audit(
    { ...work, caller: { id: null, orgId } },
    {
      action: "restored from a backup",
      subjectKind: "organisation",
      subjectId: orgId,
      after: { periodToCheck: `${from} to ${to}` },
    },
  );
}

async function startEpoch(work: Work): Promise<void> {
  const { db, now } = work;
  const restoredFrom = await takeServerFact(db, RESTORED_FROM);
  if (!restoredFrom) return;
  const takenAt = Date.parse(restoredFrom);
  const before = await storedEpoch(db);
  const epoch: Epoch = {
    id: newId(),
    backup: { epoch: before.id, takenAt },
    startedAt: now,
    firstJobVersion: Math.max(Math.ceil(now / JOB_VERSION_EVERY), before.firstJobVersion + SPARE),
  };
  await setServerFact(db, EPOCH, JSON.stringify(epoch));
  // A file on no record here may be the evidence of one that was made after the backup.
  await keepEveryFile(db);
  const skipped = SPARE + Math.ceil(Math.max(0, now - takenAt) / JOB_NUMBER_EVERY);
  for (const firm of await allFirms(db)) {
    await skipJobNumbers(db, firm.id, skipped);
    await tellFirm(work, firm, epoch.id, takenAt);
  }
}

/** The records' epoch: a new one, if they have just been restored. */
export async function openEpoch(server: Server): Promise<Epoch> {
  if (await readServerFact(server.db, RESTORED_FROM)) {
    await forgetSweptFiles(server);
    await transact({ ...server, now: server.env.clock() }, startEpoch);
  }
  return storedEpoch(server.db);
}
