import '../backend/loadEnvironment';

import { startStaticPreview } from '../backend/preview';
import { runScript } from '../backend/processes';
import { isPortInUse } from '../backend/servers';
import { startBackend } from '../backend/startBackend';
import { captureGallery } from '../screenshots/captureGallery';

// Usage: runScreenshots.ts [PATTERN...], where "SEQUENCE-SCENE.VARIANT" must match every pattern.
runScript(async () => {
  const patterns = process.argv.slice(2).map((pattern) => new RegExp(pattern));
  if (!(await isPortInUse('functions'))) {
    await startBackend();
  }
  if (!(await isPortInUse('app'))) {
    await startStaticPreview();
  }
  await captureGallery(patterns);
});
