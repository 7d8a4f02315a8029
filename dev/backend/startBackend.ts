import type { ChildProcess } from 'node:child_process';

import { BACKEND_PORT_NAMES } from '../settings';
import { assertPrerequisites, startEmulators, type Codebase } from './emulators';
import { buildFunctions } from './functionsBundle';
import { assertPortsFree, startHttpServer } from './servers';
import { ensureTlsCertificate } from './tlsCertificate';
import { startMailSimulator } from '../simulators/mail/startMailSimulator';
import { startPhoneSimulator } from '../simulators/phone/startPhoneSimulator';
import { startPushSimulator } from '../simulators/push/startPushSimulator';
import { startWhatsappSimulator } from '../simulators/whatsapp/startWhatsappSimulator';

/** Starts the provider simulators in this process, and the emulators as the returned child process. */
export async function startBackend(extraCodebases: Codebase[] = []): Promise<ChildProcess> {
  assertPrerequisites();
  await assertPortsFree(BACKEND_PORT_NAMES);
  await ensureTlsCertificate();
  await Promise.all([
    buildFunctions(),
    startHttpServer('metadata', (_request, response) => response.writeHead(404).end()),
    startWhatsappSimulator(),
    startMailSimulator(),
    startPhoneSimulator(),
    startPushSimulator(),
  ]);
  return startEmulators(extraCodebases);
}
