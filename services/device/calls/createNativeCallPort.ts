import type { CallPort } from './callPort';

export function createNativeCallPort(): CallPort {
  return {};
}
