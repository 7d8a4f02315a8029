import type { DeviceToken, PushMessage } from '@/domain/models/push';

type Unsubscribe = () => void;

export interface PushPort {
  /**
   * Asks for the permission once per sign-in. It returns the token even after a denial, so that
   * notifications start as soon as the user allows them in the system settings.
   */
  register(): Promise<DeviceToken>;
  /** Stops and removes notifications at once. Offline, the token is invalidated after a reconnect. */
  unregister(): Promise<void>;
  isPermissionDenied(): Promise<boolean>;
  onTokenChange(listener: (device: DeviceToken) => void): Unsubscribe;
  /** `shouldShow` decides about each notification that arrives while the app is in the foreground. */
  onMessage(shouldShow: (message: PushMessage) => boolean): Unsubscribe;
  /** Reports each tap once, including the one that started the app. */
  onTap(listener: (message: PushMessage) => void): Unsubscribe;
  dismissNotification(conversationId: string): Promise<void>;
}
