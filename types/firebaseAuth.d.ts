import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports this function to React Native, but its default typings are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
