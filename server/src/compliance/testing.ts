import type { ComplianceItem, NewComplianceItem } from "@tjd/core/contracts/compliance";
import type { Person } from "../testing/person";

/** Entered by `office`, who must hold the compliance or admin role. */
export function addLicence(
  office: Person,
  driverId: string,
  expiresAt: string,
  details: Partial<NewComplianceItem> = {},
): Promise<ComplianceItem> {
  return office.post("/compliance-items", {
    subjectType: "user",
    subjectId: driverId,
    kind: "licence",
    number: "012345678",
    licenceState: "QLD",
    licenceClass: "MC",
    expiresAt,
    ...details,
  });
}
