import { AppError } from '@/domain/errors';
import type { AuthApi, AuthUser } from '@/services/api/authApi';

import type { FakeNetwork } from './FakeNetwork';

export class FakeAuthApi implements AuthApi {
  currentUser: AuthUser | null = null;
  accounts: (AuthUser & { password: string })[] = [];
  passwordResetEmails: string[] = [];
  private listeners = new Set<(user: AuthUser | null) => void>();
  private network: FakeNetwork;

  constructor(network: FakeNetwork) {
    this.network = network;
  }

  setUser(user: AuthUser | null) {
    this.currentUser = user;
    this.listeners.forEach((listener) => listener(user));
  }

  watchUser(onUser: (user: AuthUser | null) => void) {
    this.listeners.add(onUser);
    onUser(this.currentUser);
    return () => void this.listeners.delete(onUser);
  }

  async signIn(email: string, password: string) {
    this.setUser({ uid: this.findAccount(email, password).uid, email });
  }

  async createAccount(email: string, password: string) {
    this.network.assertOnline();
    if (this.accounts.some((account) => account.email === email)) {
      throw new AppError('email_in_use', `Account ${email} exists`);
    }
    this.accounts.push({ uid: `user-${this.accounts.length}`, email, password });
    await this.signIn(email, password);
  }

  async sendPasswordReset(email: string) {
    this.network.assertOnline();
    this.passwordResetEmails.push(email);
  }

  async reauthenticate(password: string) {
    this.findAccount(this.currentUser?.email, password);
  }

  async getIdToken() {
    return 'id-token';
  }

  async signOut() {
    this.setUser(null);
  }

  private findAccount(email: string | undefined, password: string) {
    this.network.assertOnline();
    const account = this.accounts.find(
      (candidate) => candidate.email === email && candidate.password === password,
    );
    if (account === undefined) {
      throw new AppError('invalid_credentials', `No account matches ${email}`);
    }
    return account;
  }
}
