import { requestNumberFor, type ReadBackPurpose } from "@tjd/core/read-back/code";
import type { IssuedReadBackCode, ReadBackProof } from "@tjd/core/contracts/read-back";
import type { OwnWork } from "@tjd/core/contracts/workset";
import type { Person } from "../testing/person";

/** The number that the driver's device shows for a first request. */
export async function requestNumberOf(
  driver: Person,
  purpose: ReadBackPurpose,
  subjectId: string,
): Promise<string> {
  const { readBackKey } = await driver.get<OwnWork>("/me/workset");
  return requestNumberFor(readBackKey, { purpose, subjectId, round: 0 });
}

/** The whole phone call: the driver reads the request number, and the approver reads back the code. */
export async function readBack(
  approver: Person,
  driver: Person,
  purpose: ReadBackPurpose,
  subjectId: string,
): Promise<ReadBackProof> {
  const requestNumber = await requestNumberOf(driver, purpose, subjectId);
  const { code } = await approver.post<IssuedReadBackCode>("/codes", {
    driverId: driver.id,
    requestNumber,
    note: "Described by phone",
  });
  return { round: 0, code };
}
