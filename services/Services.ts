import type { AuthApi } from './api/authApi';
import type { DocumentApi } from './api/documentApi';
import type { FunctionsApi } from './api/functionsApi';
import type { Cache } from './cache/cache';
import type { CallPort } from './device/calls/callPort';
import type { ConnectivityPort } from './device/connectivity';
import type { AudioPort } from './device/files/audioPort';
import type { FilePort } from './device/files/filePort';
import type { PushPort } from './device/push/pushPort';
import type { SubscriptionState } from './sync/subscriptionState';

/** Everything outside the app's own code. Each entry point builds one and hands it to `App`. */
export interface Services {
  auth: AuthApi;
  documents: DocumentApi;
  functions: FunctionsApi;
  cache: Cache;
  subscriptionState: SubscriptionState;
  connectivity: ConnectivityPort;
  calls: CallPort;
  push: PushPort;
  files: FilePort;
  audio: AudioPort;
}
