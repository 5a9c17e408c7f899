export type ComplianceParams = {
  MyLicence: undefined;
  Register: undefined;
};
