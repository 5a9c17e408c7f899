export type HeldWorkParams = {
  HeldWork: undefined;
};
