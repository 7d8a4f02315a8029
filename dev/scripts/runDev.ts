import '../backend/loadEnvironment';

import { APP_URL, getLoopbackUrl } from '../backend/addresses';
import { EMULATOR_LOG_PATH } from '../backend/emulators';
import { rebuildFunctionsOnChange } from '../backend/functionsBundle';
import { startExpoServer } from '../backend/preview';
import { runScript, waitForSuccess } from '../backend/processes';
import { startScheduledJobs } from '../backend/scheduledJobs';
import { assertPortsFree } from '../backend/servers';
import { startBackend } from '../backend/startBackend';
import { startCustomerPage } from '../customer/startCustomerPage';
import { DEV_PASSWORD } from '../seed/createWorkspace';
import { createDemoShop } from '../seed/demo/createDemoShop';
import { DEMO_AGENTS, DEMO_SHOP, getDemoLogin } from '../seed/demo/demoScript';

function printSummary(): void {
  const logins = Object.entries(DEMO_AGENTS).map(
    ([id, { role, locale }]) =>
      `  Login          ${getDemoLogin(DEMO_SHOP, id)} (${role}, ${locale})`,
  );
  console.log(`
Tresen is running. Ctrl-C stops it.

  App            ${APP_URL}
  Customer page  ${getLoopbackUrl('customerPage')}
${logins.join('\n')}
  Password       ${DEV_PASSWORD}
  Server log     ${EMULATOR_LOG_PATH}
`);
}

runScript(async () => {
  await assertPortsFree(['app']);
  console.log('Starting the emulators and the demo shop...');
  const emulators = await startBackend();
  const expoServer = startExpoServer();
  await startCustomerPage(await createDemoShop(DEMO_SHOP));
  startScheduledJobs();
  rebuildFunctionsOnChange();
  printSummary();
  await Promise.race([emulators, expoServer].map(waitForSuccess));
});
