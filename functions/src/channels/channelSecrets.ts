import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { TextChannelType } from '@/domain/models/common';
import { getWorkspacePath } from '@/domain/paths';
import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import { z } from 'zod';

import { findDocument, getCollection } from '../core/documents';
import { CHANNEL_SECRET_KEY } from '../core/parameters';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;

const encryptedSecretSchema = z.object({
  iv: z.instanceof(Buffer),
  authTag: z.instanceof(Buffer),
  ciphertext: z.instanceof(Buffer),
});

export function getChannelSecretReference(
  workspaceId: string,
  channelType: TextChannelType,
): DocumentReference<z.infer<typeof encryptedSecretSchema>> {
  const path = getWorkspacePath(workspaceId, 'channelSecrets');
  return getCollection(path, encryptedSecretSchema).doc(channelType);
}

function getEncryptionKey(): Buffer {
  const key = Buffer.from(CHANNEL_SECRET_KEY.value(), 'base64');
  if (key.length !== KEY_BYTES) {
    throw new Error(
      `Secret CHANNEL_SECRET_KEY decodes to ${key.length} bytes, expected ${KEY_BYTES}. Create it with "openssl rand -base64 ${KEY_BYTES}".`,
    );
  }
  return key;
}

/** The document path is authenticated data, so a ciphertext copied elsewhere does not decrypt. */
export function addChannelSecret(
  batch: WriteBatch,
  workspaceId: string,
  channelType: TextChannelType,
  secret: object,
): void {
  const reference = getChannelSecretReference(workspaceId, channelType);
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, getEncryptionKey(), iv);
  cipher.setAAD(Buffer.from(reference.path));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(secret)), cipher.final()]);
  batch.set(reference, { iv, authTag: cipher.getAuthTag(), ciphertext });
}

export async function findChannelSecret<T>(
  workspaceId: string,
  channelType: TextChannelType,
  schema: z.ZodType<T>,
): Promise<T | null> {
  const document = await findDocument(getChannelSecretReference(workspaceId, channelType));
  if (document === null) {
    return null;
  }
  const { iv, authTag, ciphertext } = document.data;
  const decipher = createDecipheriv(ALGORITHM, getEncryptionKey(), iv);
  decipher.setAAD(Buffer.from(document.reference.path)).setAuthTag(authTag);
  const plaintext = Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  return schema.parse(JSON.parse(plaintext.toString()));
}
