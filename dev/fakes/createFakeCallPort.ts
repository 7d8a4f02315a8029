import type { CallPort } from '@/services/device/calls/callPort';

export function createFakeCallPort(phoneSimulatorUrl: string): CallPort {
  void phoneSimulatorUrl;
  return {};
}
