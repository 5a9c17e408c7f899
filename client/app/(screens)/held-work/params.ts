export type HeldWorkParams = {
  HeldWork: { userId?: string } | undefined;
};
