export type CodesParams = {
  IssueCode: undefined;
};
