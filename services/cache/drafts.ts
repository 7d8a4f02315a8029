import { z } from 'zod';

import { attachmentSchema } from '@/domain/models/attachment';
import { recipientSchema } from '@/domain/models/conversation';
import { messageTemplateSchema } from '@/domain/models/message';

import { selectData, type Database } from './database';

export const draftSchema = z.object({
  mode: z.enum(['reply', 'note']),
  body: z.string(),
  /** Fixed by the first input, so that a new inbound message cannot redirect the draft. */
  recipient: recipientSchema.nullable(),
  /** Null while the default reply subject applies. */
  subject: z.string().nullable(),
  /** A template whose placeholders the agent is filling in. */
  template: messageTemplateSchema.nullable(),
  attachments: z.array(attachmentSchema),
});

export type Draft = z.infer<typeof draftSchema>;
export type ComposerMode = Draft['mode'];
export type Drafts = Record<ComposerMode, Draft>;

export function createEmptyDraft(mode: ComposerMode): Draft {
  return { mode, body: '', recipient: null, subject: null, template: null, attachments: [] };
}

export const EMPTY_DRAFTS: Drafts = {
  reply: createEmptyDraft('reply'),
  note: createEmptyDraft('note'),
};

export function isDraftEmpty({ body, subject, template, attachments }: Draft): boolean {
  return `${subject ?? ''}${body}`.trim() === '' && template === null && attachments.length === 0;
}

export function appendParagraph(text: string, paragraph: string): string {
  return [text.trim(), paragraph].filter((part) => part !== '').join('\n\n');
}

/** Appends the text and files of `added`. A draft in progress keeps its recipient and subject. */
export function mergeDrafts(current: Draft, added: Draft): Draft {
  const attachmentsById = new Map(
    [...current.attachments, ...added.attachments].map((file) => [file.id, file]),
  );
  return {
    ...(isDraftEmpty(current) ? added : current),
    body: appendParagraph(current.body, added.body),
    attachments: [...attachmentsById.values()],
  };
}

export async function readDrafts(database: Database, conversationId: string): Promise<Drafts> {
  const drafts = await selectData(
    database,
    draftSchema,
    'SELECT data FROM drafts WHERE conversation_id = ?',
    [conversationId],
  );
  return {
    reply: drafts.find(({ mode }) => mode === 'reply') ?? createEmptyDraft('reply'),
    note: drafts.find(({ mode }) => mode === 'note') ?? createEmptyDraft('note'),
  };
}

export async function deleteDraft(
  database: Database,
  conversationId: string,
  mode: ComposerMode,
): Promise<void> {
  await database.runAsync('DELETE FROM drafts WHERE conversation_id = ? AND mode = ?', [
    conversationId,
    mode,
  ]);
}

export async function writeDraft(
  database: Database,
  conversationId: string,
  draft: Draft,
): Promise<void> {
  if (isDraftEmpty(draft)) {
    return deleteDraft(database, conversationId, draft.mode);
  }
  await database.runAsync('REPLACE INTO drafts (conversation_id, mode, data) VALUES (?, ?, ?)', [
    conversationId,
    draft.mode,
    JSON.stringify(draft),
  ]);
}
