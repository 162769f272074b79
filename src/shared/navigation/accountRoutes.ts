export type SignInRoutes = {
  SignIn: undefined;
  /** `phone` is E.164, and `resendAllowedAt` is on the server's clock. */
  Code: {phone: string; resendAllowedAt: number};
  NewAccount: undefined;
};

export type AccountRoutes = {
  Profile: undefined;
  EditProfile: undefined;
  SignOut: undefined;
  DeleteAccount: undefined;
};
