import { AppError } from '@/domain/errors';
import type { ConnectivityPort } from '@/services/device/connectivity';

export class FakeNetwork implements ConnectivityPort {
  isOnline = true;
  private listeners = new Set<(isOnline: boolean) => void>();

  watchOnline(onChange: (isOnline: boolean) => void) {
    this.listeners.add(onChange);
    onChange(this.isOnline);
    return () => void this.listeners.delete(onChange);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    [...this.listeners].forEach((listener) => listener(isOnline));
  }

  assertOnline() {
    if (!this.isOnline) {
      throw new AppError('no_connection', 'FakeNetwork is offline');
    }
  }
}
