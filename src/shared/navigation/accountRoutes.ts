export type SignInRoutes = {
  SignIn: undefined;
};

export type AccountRoutes = {
  Profile: undefined;
};
