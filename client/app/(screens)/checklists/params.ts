export type ChecklistsParams = {
  Templates: undefined;
  ChecklistEditor: { kind: string };
};
