import '../backend/loadEnvironment';

import { startExpoServer } from '../backend/preview';
import { runScript, waitForSuccess } from '../backend/processes';
import { assertPortsFree } from '../backend/servers';
import { ensureTlsCertificate } from '../backend/tlsCertificate';

// Serves the dev entry alone. The end-to-end tests reuse it in place of a new export.
runScript(async () => {
  await assertPortsFree(['app']);
  await ensureTlsCertificate();
  await waitForSuccess(startExpoServer());
});
