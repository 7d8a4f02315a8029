import { setGlobalOptions } from 'firebase-functions/options';

import { CHANNEL_SECRET_KEY, REGION } from './parameters';

setGlobalOptions({ region: REGION, secrets: [CHANNEL_SECRET_KEY], memory: '512MiB' });
