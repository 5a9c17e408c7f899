import { complianceApi, type HeldDocument } from "@tjd/core/contracts/compliance";
import { callTo } from "../api/call";
import { defineOperation, type Operation } from "../operation";
import { keysOf, type StoredFile } from "../stored-file";

export interface Renewal extends Pick<
  HeldDocument,
  "id" | "subjectId" | "number" | "expiresAt" | "licenceState" | "licenceClass"
> {
  submittedAt: string;
  files: StoredFile[];
}

function itemOf({ files, ...renewal }: Renewal) {
  return { ...renewal, subjectType: "user", kind: "licence", fileKeys: keysOf(files) } as const;
}

export const submitRenewal = defineOperation<Renewal>({
  name: "licence.renew.v1",
  request: (renewal) => callTo(complianceApi.create, { body: itemOf(renewal) }),
  subject: () => "licence",
  files: ({ files }) => files,
  apply(workset, renewal) {
    if (workset.documents.some(({ id }) => id === renewal.id)) return workset;
    const pending: HeldDocument = {
      ...itemOf(renewal),
      title: "",
      dueOdometerKm: null,
      status: "pending",
      reason: "",
      selfApproved: false,
      version: 0,
    };
    return { ...workset, documents: [pending, ...workset.documents] };
  },
});

export const operations: Operation[] = [submitRenewal];
