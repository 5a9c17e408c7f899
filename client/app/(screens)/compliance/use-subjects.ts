import { SUBJECTS_OF_KIND, type DocumentKind, type SubjectType } from "@tjd/core/compliance/kinds";
import { accountsApi } from "@tjd/core/contracts/accounts";
import { namedOption } from "@/components/Inputs/options";
import { useServerList } from "@/hooks/server/use-server-list";
import { useFirm } from "@/stores/workset";

interface Subject {
  value: string;
  label: string;
  type: SubjectType;
}

/** Whom or what an item of this kind can belong to, as a picker's options. */
export function useSubjects(kind: DocumentKind): Subject[] {
  const people = useServerList(accountsApi.listUsers, { query: { active: true } }).data ?? [];
  const { organisation, vehicles } = useFirm((firm) => firm);
  const byType = {
    org: [{ value: organisation.id, label: organisation.name }],
    user: people.map(namedOption),
    vehicle: vehicles
      .filter(({ active }) => active)
      .map(({ id, rego }) => ({ value: id, label: rego })),
  };
  return SUBJECTS_OF_KIND[kind].flatMap((type) =>
    byType[type].map((option) => ({ ...option, type })),
  );
}
