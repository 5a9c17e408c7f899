import { complianceApi, type ComplianceItem } from "@tjd/core/contracts/compliance";
import { useWholeList } from "@/hooks/server/use-server-list";

/** The other current items of a new one's kind and owner, which it may take the place of. */
export function useOnFile(item: Pick<ComplianceItem, "id" | "kind" | "subjectId"> | null): {
  onFile: ComplianceItem[];
  isLoading: boolean;
} {
  const { data = [], isLoading } = useWholeList(
    complianceApi.list,
    item && { query: { kind: item.kind, subjectId: item.subjectId } },
  );
  const onFile = data.filter(
    ({ id, kind, subjectId }) =>
      kind === item?.kind && subjectId === item.subjectId && id !== item.id,
  );
  return { onFile, isLoading };
}
