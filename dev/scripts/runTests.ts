import '../backend/loadEnvironment';

import { clearFirestore } from '../backend/emulators';
import { startStaticPreview } from '../backend/preview';
import { runProcess, runScript } from '../backend/processes';
import { isPortInUse } from '../backend/servers';
import { startBackend } from '../backend/startBackend';
import { ensureTlsCertificate } from '../backend/tlsCertificate';

interface TestLayer {
  needsBackend: boolean;
  needsPreview: boolean;
  run: (runnerArguments: string[]) => Promise<void>;
}

function createJestRunner(...projects: string[]): TestLayer['run'] {
  return (runnerArguments) =>
    runProcess('jest', [...runnerArguments, '--maxWorkers=2', '--selectProjects', ...projects]);
}

function createPlaywrightRunner(project: string): TestLayer['run'] {
  return (runnerArguments) =>
    runProcess('playwright', ['test', ...runnerArguments, `--project=${project}`]);
}

const TEST_LAYERS: Record<string, TestLayer> = {
  unit: {
    needsBackend: false,
    needsPreview: false,
    run: createJestRunner('unit', 'ios', 'android'),
  },
  backend: { needsBackend: true, needsPreview: false, run: createJestRunner('backend') },
  e2e: { needsBackend: true, needsPreview: true, run: createPlaywrightRunner('e2e') },
  mailInterop: { needsBackend: true, needsPreview: false, run: createJestRunner('interop') },
  callInterop: { needsBackend: true, needsPreview: false, run: createPlaywrightRunner('interop') },
};

// Usage: runTests.ts LAYER[,LAYER...] [runner arguments]
runScript(async () => {
  const [layerNames = '', ...runnerArguments] = process.argv.slice(2);
  await ensureTlsCertificate();
  const isBackendShared = await isPortInUse('testBackend');
  let hasStartedBackend = false;

  for (const layerName of layerNames.split(',')) {
    const layer = TEST_LAYERS[layerName];
    if (layer === undefined) {
      throw new Error(`Unknown test layer "${layerName}"`);
    }
    if (layer.needsBackend && !isBackendShared) {
      await (hasStartedBackend ? clearFirestore() : startBackend());
      hasStartedBackend = true;
    }
    if (layer.needsPreview && !(await isPortInUse('app'))) {
      await startStaticPreview();
    }
    await layer.run(runnerArguments);
  }
  // The emulator's index report outlasts `clearFirestore`, so it now covers every layer's queries.
  if (hasStartedBackend) {
    await createJestRunner('indexes')([]);
  }
});
