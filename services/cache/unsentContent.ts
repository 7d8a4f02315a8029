import { JSON_LIST, selectCount, type Database } from './database';
import { deleteDraft, mergeDrafts, readDrafts, writeDraft } from './drafts';

/** The conversations that have a draft or an outbox item, as a table with the column `conversation_id`. */
export const UNSENT_CONVERSATIONS =
  '(SELECT conversation_id FROM drafts UNION SELECT conversation_id FROM outbox)';

export async function hasUnsentContent(
  database: Database,
  conversationIds: string[],
): Promise<boolean> {
  const sql = `SELECT count(*) AS count FROM ${UNSENT_CONVERSATIONS} WHERE conversation_id IN ${JSON_LIST}`;
  return (await selectCount(database, sql, [JSON.stringify(conversationIds)])) > 0;
}

/** Moves the drafts and outbox items of `sourceIds` to `targetId`, behind its own drafts. */
export async function moveUnsentContent(
  database: Database,
  sourceIds: string[],
  targetId: string,
): Promise<void> {
  for (const sourceId of sourceIds) {
    const targetDrafts = await readDrafts(database, targetId);
    for (const draft of Object.values(await readDrafts(database, sourceId))) {
      await writeDraft(database, targetId, mergeDrafts(targetDrafts[draft.mode], draft));
      await deleteDraft(database, sourceId, draft.mode);
    }
    await database.runAsync('UPDATE outbox SET conversation_id = ? WHERE conversation_id = ?', [
      targetId,
      sourceId,
    ]);
  }
}
