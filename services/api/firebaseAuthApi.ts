import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';

import { AppError } from '@/domain/errors';

import type { AuthApi } from './authApi';
import { throwAppError, toAppError } from './firebaseErrors';

/** Firebase reports an unknown address unless the project has e-mail enumeration protection on. */
function ignoreUnknownAccount(error: unknown): void {
  if (toAppError(error).code !== 'invalid_credentials') {
    throwAppError(error);
  }
}

export function createFirebaseAuthApi(auth: Auth): AuthApi {
  async function requireUser(): Promise<User> {
    await auth.authStateReady();
    if (auth.currentUser === null) {
      throw new AppError('unauthenticated', 'auth.currentUser is null');
    }
    return auth.currentUser;
  }

  return {
    watchUser: (onUser) =>
      onAuthStateChanged(auth, (user) =>
        onUser(user && { uid: user.uid, email: user.email ?? '' }),
      ),
    async signIn(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwAppError);
    },
    async createAccount(email, password) {
      await createUserWithEmailAndPassword(auth, email, password).catch(throwAppError);
    },
    async sendPasswordReset(email, languageCode) {
      auth.languageCode = languageCode;
      await sendPasswordResetEmail(auth, email).catch(ignoreUnknownAccount);
    },
    async reauthenticate(password) {
      const user = await requireUser();
      const credential = EmailAuthProvider.credential(user.email ?? '', password);
      await reauthenticateWithCredential(user, credential).catch(throwAppError);
    },
    async getIdToken() {
      const user = await requireUser();
      return user.getIdToken().catch(throwAppError);
    },
    signOut: () => signOut(auth).catch(throwAppError),
  };
}
