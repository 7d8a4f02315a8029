export interface AuthUser {
  uid: string;
  email: string;
}

/** Every method rejects with an `AppError`. */
export interface AuthApi {
  watchUser(onUser: (user: AuthUser | null) => void): () => void;
  signIn(email: string, password: string): Promise<void>;
  createAccount(email: string, password: string): Promise<void>;
  /** Also resolves for an address without an account, so that it reveals none. */
  sendPasswordReset(email: string, languageCode: string): Promise<void>;
  reauthenticate(password: string): Promise<void>;
  getIdToken(): Promise<string>;
  signOut(): Promise<void>;
}
