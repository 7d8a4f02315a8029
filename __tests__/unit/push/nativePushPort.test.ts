import * as Notifications from 'expo-notifications';

import { pushReceiver } from '@/modules/push-receiver';
import { createNativePushPort } from '@/services/device/push/createNativePushPort';

import { FakeNetwork } from '../../support/fakes/FakeNetwork';
import { waitUntil } from '../../support/waitUntil';

const mockStorage = new Map<string, string>();

jest.mock('@/modules/push-receiver', () => ({ pushReceiver: { setEnabled: jest.fn() } }));
jest.mock('expo-localization', () => ({ getLocales: () => [] }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockStorage.get(key) ?? null,
  setItem: async (key, value) => mockStorage.set(key, value),
  removeItem: async (key) => mockStorage.delete(key),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'android', data: 'fcm-token' }),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

/** Signs out while Android cannot reach FCM. */
async function failUnregistration() {
  const network = new FakeNetwork();
  const push = createNativePushPort(network);
  await push.register();
  network.setOnline(false);
  notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('Offline'));
  await expect(push.unregister()).rejects.toThrow('Offline');
  notifications.unregisterForNotificationsAsync.mockClear();
  return { network, push };
}

beforeEach(() => {
  mockStorage.clear();
  jest.resetAllMocks();
});

it('asks for the permission once per sign-in, and returns the token after a denial', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  await createNativePushPort(new FakeNetwork()).register();

  const device = await createNativePushPort(new FakeNetwork()).register();

  expect(device).toEqual({ token: 'fcm-token', platform: 'android' });
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('asks for the permission again if the app exited during the prompt', async () => {
  notifications.requestPermissionsAsync.mockReturnValueOnce(new Promise(jest.fn()));
  void createNativePushPort(new FakeNetwork()).register();
  await waitUntil(() => expect(notifications.requestPermissionsAsync).toHaveBeenCalled());

  await createNativePushPort(new FakeNetwork()).register();

  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(2);
});

it('disables the FCM receiver on an offline sign-out', async () => {
  await failUnregistration();

  expect(pushReceiver.setEnabled).toHaveBeenLastCalledWith(false);
});

it.each([
  ['a reconnect', (network: FakeNetwork) => network.setOnline(true)],
  ['a restart', () => createNativePushPort(new FakeNetwork())],
])('finishes an offline unregistration after %s', async (_description, goOnline) => {
  const { network } = await failUnregistration();

  goOnline(network);

  await waitUntil(() => expect(notifications.unregisterForNotificationsAsync).toHaveBeenCalled());
});

it('enables the FCM receiver when the next agent registers', async () => {
  const { push } = await failUnregistration();

  await push.register();

  expect(pushReceiver.setEnabled).toHaveBeenLastCalledWith(true);
});

it("keeps the FCM receiver disabled until the previous agent's token is deleted", async () => {
  const { push } = await failUnregistration();
  notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('Offline'));

  await expect(push.register()).rejects.toThrow('Offline');

  expect(pushReceiver.setEnabled).toHaveBeenLastCalledWith(false);
});

it("keeps the next agent's token on a reconnect", async () => {
  const { network, push } = await failUnregistration();
  await push.register();
  notifications.unregisterForNotificationsAsync.mockClear();

  network.setOnline(true);
  await push.register();

  expect(notifications.unregisterForNotificationsAsync).not.toHaveBeenCalled();
});

it('reports and clears the tap that started the app', () => {
  const data = { type: 'message', agentId: 'jonas', contactId: 'mara', conversationId: 'mara_1' };
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  createNativePushPort(new FakeNetwork()).onTap(listener);

  expect(listener.mock.calls).toEqual([[data]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
