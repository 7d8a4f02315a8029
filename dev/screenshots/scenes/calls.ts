import { MICROPHONE_DENIED_NUMBER } from '../../settings';
import { phoneSimulator } from '../../simulators/phone/phoneSimulator';
import { defineScene, OFFLINE_WARNING, type SceneSequence } from '../scene';
import { openDemoShop } from '../workspaces';

const MARA_NUMBER = '+4915100000001';

async function rejectCallsAsBusy(shopNumber: string): Promise<void> {
  for (const { callId } of await phoneSimulator.listActiveCalls(shopNumber)) {
    await phoneSimulator.actAsCustomer(callId, 'busy');
  }
}

export const CALL_SEQUENCES: SceneSequence[] = [
  {
    name: 'calls',
    expectedWarning: OFFLINE_WARNING,
    scenes: [
      defineScene('list', async (app) => {
        await openDemoShop(app);
        await app.press('common.tabs.Calls');
      }),
      defineScene('missed', (app) => app.press('calls.list.filter.missed')),
      defineScene('log-contact', (app) => app.press('calls.logCall.title')),
      defineScene('log-form', (app) => app.press(/^Aylin/)),
      defineScene('log-offline', (app) => app.setOffline(true)),
      defineScene('returned', async (app) => {
        await app.setOffline(false);
        await app.press('calls.logCall.save');
        await app.waitForText('calls.list.returned');
      }),
    ],
  },
  {
    name: 'call',
    scenes: [
      defineScene('incoming', async (app) => {
        await openDemoShop(app, 'sofia');
        await phoneSimulator.callShop({ shopNumber: app.shop.number, customerNumber: MARA_NUMBER });
        await app.waitForText('calls.answer');
      }),
      defineScene('connected', async (app) => {
        await app.press('calls.answer');
        await app.waitForText('calls.status.connected');
        await app.press('calls.speaker');
      }),
      defineScene('minimized', (app) => app.press('calls.minimize')),
      defineScene('summary', async (app) => {
        await app.press('calls.returnToCall', 'calls.hangUp');
        await app.waitForText('calls.summary.title');
      }),
      defineScene('ringing', async (app) => {
        await app.press('calls.summary.skip', 'common.tabs.Calls', 'calls.list.callAction.inbound');
        await app.waitForText('calls.status.ringing');
      }),
      defineScene('busy', async (app) => {
        await rejectCallsAsBusy(app.shop.number);
        await app.waitForText('calls.failure.busy.title');
      }),
    ],
  },
  {
    name: 'microphone',
    scenes: [
      defineScene('denied', async (app) => {
        await openDemoShop(app, 'sofia');
        await phoneSimulator.callShop({
          shopNumber: app.shop.number,
          customerNumber: MICROPHONE_DENIED_NUMBER,
        });
        await app.press('calls.answer');
        await app.waitForText('calls.failure.microphone_denied.message');
      }),
    ],
  },
];
