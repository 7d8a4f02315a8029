import type { DeviceToken, PushMessage } from '@/domain/models/push';
import type { PushPort } from '@/services/device/push/pushPort';

function createDeviceToken(): DeviceToken {
  return { token: `fake-${Math.random().toString(36).slice(2)}`, platform: 'android' };
}

/** Records registrations, and emits messages and taps on request. It shows nothing. */
export class FakePushPort implements PushPort {
  /** Null while the device is not registered. */
  device: DeviceToken | null = null;
  hasPermission = true;
  /** The content of the notification center. */
  shownMessages: PushMessage[] = [];
  private pendingTap: PushMessage | null = null;
  private tokenListener: ((device: DeviceToken) => void) | null = null;
  private tapListener: ((message: PushMessage) => void) | null = null;
  private shouldShow: ((message: PushMessage) => boolean) | null = null;

  /** While the app does not listen, the system shows every message. */
  emitMessage(message: PushMessage): void {
    if (this.hasPermission && (this.shouldShow?.(message) ?? true)) {
      this.shownMessages.push(message);
    }
  }

  /** A tap before the app listens is the one that started it. */
  emitTap(message: PushMessage): void {
    this.pendingTap = this.tapListener === null ? message : null;
    this.tapListener?.(message);
  }

  refreshToken(): void {
    this.device = createDeviceToken();
    this.tokenListener?.(this.device);
  }

  register(): Promise<DeviceToken> {
    this.device ??= createDeviceToken();
    return Promise.resolve(this.device);
  }

  unregister(): Promise<void> {
    this.device = null;
    this.shownMessages = [];
    return Promise.resolve();
  }

  isPermissionDenied(): Promise<boolean> {
    return Promise.resolve(!this.hasPermission);
  }

  onTokenChange(listener: (device: DeviceToken) => void): () => void {
    this.tokenListener = listener;
    return () => {
      this.tokenListener = null;
    };
  }

  onMessage(shouldShow: (message: PushMessage) => boolean): () => void {
    this.shouldShow = shouldShow;
    return () => {
      this.shouldShow = null;
    };
  }

  onTap(listener: (message: PushMessage) => void): () => void {
    this.tapListener = listener;
    if (this.pendingTap !== null) {
      this.emitTap(this.pendingTap);
    }
    return () => {
      this.tapListener = null;
    };
  }

  dismissNotification(conversationId: string): Promise<void> {
    this.shownMessages = this.shownMessages.filter(
      (message) => message.conversationId !== conversationId,
    );
    return Promise.resolve();
  }
}
