import { FakePushPort } from '@/dev/fakes/FakePushPort';
import { createSubscriptionState } from '@/services/sync/subscriptionState';

import { FakeAudioPort } from './FakeAudioPort';
import { FakeAuthApi } from './FakeAuthApi';
import { FakeDocumentApi } from './FakeDocumentApi';
import { FakeFilePort } from './FakeFilePort';
import { FakeFunctionsApi } from './FakeFunctionsApi';
import { FakeNetwork } from './FakeNetwork';
import { createTestCallPort } from './testCallPort';
import { createTestCache } from './testDatabase';

/** The app's services with a real cache and an empty in-memory backend. */
export function createTestServices(cache = createTestCache()) {
  const connectivity = new FakeNetwork();
  const documents = new FakeDocumentApi(connectivity);
  return {
    cache,
    connectivity,
    documents,
    auth: new FakeAuthApi(connectivity),
    functions: new FakeFunctionsApi(connectivity),
    subscriptionState: createSubscriptionState(documents, cache),
    calls: createTestCallPort(),
    push: new FakePushPort(),
    files: new FakeFilePort(connectivity),
    audio: new FakeAudioPort(),
  };
}
