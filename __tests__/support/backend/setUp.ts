import '@/dev/backend/loadEnvironment';

import { firestore } from '@/functions/src/core/firebaseAdmin';

afterAll(() => firestore.terminate());
