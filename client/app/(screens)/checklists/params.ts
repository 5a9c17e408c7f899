export type ChecklistsParams = {
  Templates: undefined;
};
