import '../backend/loadEnvironment';

import { FUNCTIONS_URL } from '../backend/addresses';
import { EMULATOR_LOG_PATH } from '../backend/emulators';
import { rebuildFunctionsOnChange } from '../backend/functionsBundle';
import { runScript, waitForSuccess } from '../backend/processes';
import { startHttpServer } from '../backend/servers';
import { startBackend } from '../backend/startBackend';

// Keeps an empty backend without scheduled jobs running. The test commands reuse it.
runScript(async () => {
  const emulators = await startBackend();
  rebuildFunctionsOnChange();
  await startHttpServer('testBackend', (_request, response) => response.end());
  console.log(`Backend ready at ${FUNCTIONS_URL}. Log: ${EMULATOR_LOG_PATH}`);
  await waitForSuccess(emulators);
});
