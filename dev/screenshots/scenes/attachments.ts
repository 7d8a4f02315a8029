import { createDemoFile } from '../../seed/demo/demoFiles';
import type { DemoFileName } from '../../seed/demo/demoScript';
import type { AppDriver } from '../AppDriver';
import { defineScene, OFFLINE_WARNING, type SceneSequence } from '../scene';
import { openDemoShop } from '../workspaces';

async function chooseFile(app: AppDriver, name: DemoFileName): Promise<void> {
  const [{ mimeType, bytes }, fileChooser] = await Promise.all([
    createDemoFile(name),
    app.page.waitForEvent('filechooser'),
    app.press('attachments.source.documents'),
  ]);
  await fileChooser.setFiles({ name, mimeType, buffer: bytes });
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export const ATTACHMENT_SEQUENCES: SceneSequence[] = [
  {
    name: 'attachments',
    expectedWarning: OFFLINE_WARNING,
    scenes: [
      defineScene('photo', async (app) => {
        await openDemoShop(app, 'sofia');
        await app.fill('inbox.search', '00000009');
        await app.press(/The box looked/);
      }),
      defineScene('viewer', (app) => app.press('attachments.photoLabel')),
      defineScene('source-sheet', (app) => app.press('common.close', 'attachments.attach')),
      defineScene('draft', async (app) => {
        await chooseFile(app, 'parcel.jpg');
        await app.press('attachments.attach');
        await chooseFile(app, 'receipt.pdf');
        await app.waitForText(/^receipt/);
      }),
      defineScene('offline', async (app) => {
        await app.setOffline(true);
        await app.press('composer.send');
      }),
    ],
  },
];
