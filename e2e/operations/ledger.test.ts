import { signUpFirm } from "@tjd/server/accounts/testing";
import { reportDefect } from "@tjd/server/shifts/testing";
import { serverForFile } from "@tjd/server/testing/server-for-file";
import { expect, test } from "vitest";
import { hireCrew } from "../server-rig/traffic";
import { workShift } from "../server-rig/workday";

const server = await serverForFile({ ticking: true });
const storage = { db: server.db, ...server.env };

test("the fault runs' ledger sees a lost record, lost points, a damaged file and a twin", async () => {
  const crew = await hireCrew(await signUpFirm(server));
  await workShift(crew, 0);
  expect(await crew.ledger.audit(storage)).toEqual({ lost: [], doubled: [] });

  const [{ openedAt }] = await crew.office.list("/defects");
  await reportDefect(crew.driver, crew.truck, { openedAt });
  crew.ledger.note("proofs", { jobId: "never stored" });
  await server.db.deleteFrom("gpsBatches").execute();
  const { sha256 } = await server.db.selectFrom("media").select("sha256").executeTakeFirst();
  await storage.files.put(sha256, Buffer.from("rot"));

  const { lost, doubled } = await crew.ledger.audit(storage);
  const kindsIn = (faults) => [...new Set(faults.map((fault) => fault.split(" ")[0]))];
  expect(kindsIn(lost)).toEqual(["proofs", "file", "point"]);
  expect(kindsIn(doubled)).toEqual(["defects"]);
});
