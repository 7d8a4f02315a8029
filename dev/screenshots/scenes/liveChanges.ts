import { getWorkspacePath } from '@/domain/paths';
import { getContacts, getTemplates } from '@/functions/src/core/collections';
import { addUpdatedAt } from '@/functions/src/core/documents';
import { firestore } from '@/functions/src/core/firebaseAdmin';
import type { Query } from 'firebase-admin/firestore';

import { getDemoAgentUid } from '../../seed/demo/demoScript';
import { defineScene, type SceneSequence } from '../scene';
import { openDemoShop } from '../workspaces';

async function updateDocuments<T>(query: Query<T>, changes: object): Promise<void> {
  const snapshot = await query.get();
  await Promise.all(snapshot.docs.map(({ ref }) => ref.update(addUpdatedAt(changes))));
}

/** What colleagues and providers change while a screen is open. */
export const LIVE_CHANGE_SEQUENCES: SceneSequence[] = [
  {
    name: 'live',
    scenes: [
      defineScene('colleague-replying', async (app) => {
        await openDemoShop(app);
        await app.press(/^Mara Keller/);
        const { workspaceId } = app.shop;
        const contacts = await getContacts(workspaceId).where('name', '==', 'Mara Keller').get();
        await firestore
          .doc(getWorkspacePath(workspaceId, 'presence', getDemoAgentUid(app.shop, 'sofia')))
          .set(addUpdatedAt({ conversationId: contacts.docs[0]?.data().conversationId }));
        await app.waitForText('composer.replying_one');
      }),
      defineScene('contact-deleted', async (app) => {
        await updateDocuments(
          getContacts(app.shop.workspaceId).where('name', '==', 'Mara Keller'),
          { deletedAt: Date.now() },
        );
        await app.waitForText('conversation.deleted.title');
      }),
      defineScene('no-approved-template', async (app) => {
        await updateDocuments(
          getTemplates(app.shop.workspaceId).where('channel', '==', 'whatsapp'),
          { approval: 'rejected', rejectionReason: 'PROMOTIONAL' },
        );
        await app.switchConversation('Paul');
        await app.press('composer.templates');
      }),
      defineScene('template-rejected', (app) =>
        app.press('composer.manageTemplates', /^Follow-up/),
      ),
    ],
  },
];
