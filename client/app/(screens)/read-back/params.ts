export type ReadBackParams = {
  IssueCode: undefined;
};
