import { isDeepStrictEqual } from 'node:util';

import type { Template } from '@/domain/models/template';
import type { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  importProviderTemplate,
  isImportedTemplate,
  isSameTemplate,
  mergeProviderTemplate,
} from './mergeProviderTemplate';
import { reportChannelError } from '../channels/channelState';
import { requireWhatsappCredentials } from '../channels/whatsapp/credentials';
import { isInvalidTokenError } from '../channels/whatsapp/graph/errorCodes';
import {
  fetchProviderTemplates,
  type ProviderTemplate,
} from '../channels/whatsapp/graph/templateApi';
import type { TemplateEvent } from '../channels/whatsapp/parser/webhookEvents';
import { getTemplates } from '../core/collections';
import {
  addGuardedUpdate,
  retryOnConflict,
  toStoredDocument,
  type StoredDocument,
} from '../core/documents';
import { firestore } from '../core/firebaseAdmin';

/** Null means deletion. A text that the team wrote becomes a draft when WhatsApp no longer holds it. */
function getSyncedTemplate(
  template: Template,
  providerTemplates: ProviderTemplate[],
  event: TemplateEvent | undefined,
): Template | null {
  const match = providerTemplates.find((candidate) => isSameTemplate(template, candidate));
  if (match !== undefined) {
    const explanation = event?.providerTemplateId === match.id ? event.rejectionReason : null;
    const rejectionReason = explanation ?? template.rejectionReason;
    return mergeProviderTemplate({ ...template, rejectionReason }, match);
  }
  if (template.providerTemplateId === null) {
    return template;
  }
  return isImportedTemplate(template)
    ? null
    : { ...template, providerTemplateId: null, approval: 'draft', rejectionReason: null };
}

function addTemplateWrite(
  batch: WriteBatch,
  document: StoredDocument<Template>,
  syncedTemplate: Template | null,
): void {
  if (syncedTemplate === null) {
    batch.delete(document.reference);
  } else if (!isDeepStrictEqual(syncedTemplate, document.data)) {
    addGuardedUpdate(batch, document, syncedTemplate);
  }
}

/** The stored templates are read first, so their guards keep an older list from replacing a newer one. */
async function syncTemplates(workspaceId: string, event: TemplateEvent | undefined): Promise<void> {
  const templates = getTemplates(workspaceId);
  const [credentials, snapshot] = await Promise.all([
    requireWhatsappCredentials(workspaceId),
    templates.where('channel', '==', 'whatsapp').get(),
  ]);
  const documents = snapshot.docs.flatMap((document) => toStoredDocument(document) ?? []);
  const providerTemplates = await fetchProviderTemplates(credentials);

  const batch = firestore.batch();
  for (const document of documents) {
    addTemplateWrite(batch, document, getSyncedTemplate(document.data, providerTemplates, event));
  }
  for (const providerTemplate of providerTemplates) {
    if (!documents.some(({ data }) => isSameTemplate(data, providerTemplate))) {
      const template = importProviderTemplate(workspaceId, providerTemplate);
      batch.create(templates.doc(template.id), template);
    }
  }
  await batch.commit();
}

/**
 * Makes the workspace's WhatsApp templates match the account's. `event` is the webhook that caused
 * the call. A failure is only logged, because the next poll repeats the work.
 */
export async function refreshTemplates(workspaceId: string, event?: TemplateEvent): Promise<void> {
  try {
    await retryOnConflict(() => syncTemplates(workspaceId, event));
  } catch (error) {
    logger.warn(`Syncing the WhatsApp templates of ${workspaceId} failed`, error);
    if (isInvalidTokenError(error)) {
      await reportChannelError(workspaceId, 'whatsapp', 'whatsapp_token_invalid');
    }
  }
}
