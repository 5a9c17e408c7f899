export type InductionsParams = {
  Inductions: undefined;
  Induction: { inductionId: string };
  InductionTemplates: undefined;
  InductionEditor: { inductionId?: string } | undefined;
  InductionReviews: undefined;
  InductionReview: { recordId: string };
  InductionGrid: undefined;
};
