export type ComplianceParams = {
  MyLicence: undefined;
  Register: { tab?: string } | undefined;
};
