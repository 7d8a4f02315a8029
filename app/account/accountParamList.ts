export type AccountParamList = { SignIn: undefined };
