import { defineScene, HTTP_REFUSAL_WARNING, type SceneSequence } from '../scene';
import { openDemoShop } from '../workspaces';

export const CONTACT_SEQUENCES: SceneSequence[] = [
  {
    name: 'contacts',
    scenes: [
      defineScene('list', async (app) => {
        await openDemoShop(app);
        await app.press('common.tabs.Contacts');
      }),
      defineScene('search-empty', (app) => app.fill('contacts.list.search', 'Zacharias')),
      defineScene('long-name', async (app) => {
        await app.fill('contacts.list.search', 'Maxi');
        await app.press(/^Maximiliane/);
      }),
      defineScene('detail', async (app) => {
        await app.returnToList();
        await app.fill('contacts.list.search', 'Mara');
        await app.press(/^Mara Keller/);
      }),
      defineScene('delete-dialog', (app) => app.press('contacts.delete.action')),
      defineScene('merge', (app) => app.press('common.cancel', 'contacts.merge.action')),
      defineScene('merge-preview', (app) => app.press(/^Aylin/)),
    ],
  },
  {
    name: 'contact-form',
    expectedWarning: HTTP_REFUSAL_WARNING,
    scenes: [
      defineScene('new', async (app) => {
        await openDemoShop(app);
        await app.press('common.tabs.Contacts', 'contacts.form.addTitle');
      }),
      defineScene('invalid', (app) => app.press('common.save')),
      defineScene('duplicate', async (app) => {
        await app.fill('contacts.form.name', 'Mara K.');
        await app.fill('contacts.form.address.email', 'mara@example.test');
        await app.press('common.save');
      }),
      defineScene('discard-dialog', (app) => app.press('common.back')),
      defineScene('edit', async (app) => {
        await app.press('common.unsavedChanges.confirm');
        await app.fill('contacts.list.search', 'Mara');
        await app.press(/^Mara Keller/, 'contacts.form.editTitle');
      }),
    ],
  },
  {
    name: 'new-conversation',
    scenes: [
      defineScene('contacts', async (app) => {
        await openDemoShop(app, 'sofia');
        await app.press('common.tabs.newConversation');
      }),
      defineScene('channel-sheet', async (app) => {
        await app.fill('contacts.list.search', 'Mara');
        await app.press(/^Mara Keller/);
      }),
      defineScene('empty', async (app) => {
        await app.press('common.close', 'contacts.form.addTitle');
        await app.fill('contacts.form.name', 'Robin Sommer');
        await app.fill('contacts.form.address.email', 'robin@example.test');
        await app.press('common.save', 'contacts.reach.label.email');
        await app.waitForText('conversation.empty.title');
      }),
    ],
  },
];
