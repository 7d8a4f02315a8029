import type { CountryCode } from 'libphonenumber-js';

export type AccountParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  CreateAccount: { email: string } | undefined;
  Welcome: undefined;
  /** `country` is the result of the `Country` screen. */
  CreateWorkspace: { country: CountryCode } | undefined;
  Country: { selectedCountry: CountryCode; resultScreen: 'CreateWorkspace' | 'ShopDetails' };
  /** The target of an invite link. Every stage of the session has its own screen for it. */
  Join: { code?: string } | undefined;
  SubscriptionRequired: undefined;
  DeleteAccount: undefined;
};
