// Import this module before `renderApp`: it replaces the device's link handling.
import { act } from '@testing-library/react-native';

let mockLinkingUrl: string | null = null;
const mockUrlListeners = new Set<(event: { url: string }) => void>();

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinkingUrl,
  clearInitialURL() {
    mockLinkingUrl = null;
  },
  addEventListener(_type, listener) {
    mockUrlListeners.add(listener);
    return { remove: () => mockUrlListeners.delete(listener) };
  },
}));

/** Like the native module, this holds `url` until the app clears it. */
export function setLaunchUrl(url: string) {
  mockLinkingUrl = url;
}

/** Delivers a link to the running app. */
export function openLink(url: string) {
  setLaunchUrl(url);
  act(() => mockUrlListeners.forEach((listener) => listener({ url })));
}
