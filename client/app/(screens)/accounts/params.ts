export type AccountsParams = {
  SignIn: undefined;
  SignUp: { code?: string } | undefined;
  Invite: { code?: string } | undefined;
  Settings: undefined;
  People: { personId?: string } | undefined;
  Organisation: undefined;
};
