export type InductionsParams = {
  Inductions: undefined;
  Induction: { inductionId: string };
  InductionTemplates: undefined;
  InductionReviews: undefined;
  InductionGrid: undefined;
};
