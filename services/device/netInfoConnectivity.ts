import { addEventListener, configure } from '@react-native-community/netinfo';

import type { ConnectivityPort } from './connectivity';

export function createNetInfoConnectivity(): ConnectivityPort {
  // By default NetInfo polls a Google URL.
  configure({ reachabilityShouldRun: () => false });
  return {
    watchOnline: (onChange) => addEventListener((state) => onChange(state.isConnected !== false)),
  };
}
