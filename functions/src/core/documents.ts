import { setTimeout as sleep } from 'node:timers/promises';

import { AppError } from '@/domain/errors';
import {
  FieldValue,
  GrpcStatus,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type FirestoreDataConverter,
  type Timestamp,
  type WithFieldValue,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { firestore } from './firebaseAdmin';

const MAX_CONFLICT_RETRY_COUNT = 40;
const CONFLICT_BACKOFF_STEP_MS = 10;

const conflictErrorSchema = z.object({
  code: z.literal([GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED]),
});

/** Thrown inside `retryOnConflict` when two reads show that a write came between them. */
export class ConflictError extends Error {
  readonly code = GrpcStatus.ABORTED;
}

/** A document as it was read. `updateTime` is the precondition of a write that depends on `data`. */
export interface StoredDocument<T> {
  reference: DocumentReference<T>;
  data: T;
  updateTime: Timestamp;
}

export type DocumentChanges<T> = { [Field in keyof T]?: T[Field] | FieldValue };

/** Parses every read with `schema`, and adds `updatedAt` to every `create` and `set`. */
export function createConverter<T extends object>(schema: z.ZodType<T>): FirestoreDataConverter<T> {
  return {
    toFirestore: (data: WithFieldValue<T>) => addUpdatedAt(data),
    fromFirestore: (snapshot) => schema.parse(snapshot.data()),
  };
}

export function getCollection<T extends object>(
  path: string,
  schema: z.ZodType<T>,
): CollectionReference<T> {
  return firestore.collection(path).withConverter(createConverter(schema));
}

/** The app syncs by `updatedAt`, so every write sets it. */
export function addUpdatedAt<T extends object>(changes: T): T & { updatedAt: FieldValue } {
  return { ...changes, updatedAt: FieldValue.serverTimestamp() };
}

export function toStoredDocument<T>(snapshot: DocumentSnapshot<T>): StoredDocument<T> | null {
  const data = snapshot.data();
  const { ref: reference, updateTime } = snapshot;
  return data === undefined || updateTime === undefined ? null : { reference, data, updateTime };
}

export async function findDocument<T>(
  reference: DocumentReference<T>,
): Promise<StoredDocument<T> | null> {
  return toStoredDocument(await reference.get());
}

export async function requireDocument<T>(
  reference: DocumentReference<T>,
): Promise<StoredDocument<T>> {
  const document = await findDocument(reference);
  if (document === null) {
    throw new AppError('not_found', `Document ${reference.path} does not exist`);
  }
  return document;
}

/** Adds an update that does not depend on the document's current content. */
export function addUpdate<T>(
  batch: WriteBatch,
  reference: DocumentReference<T>,
  changes: DocumentChanges<T>,
): void {
  batch.update(reference.withConverter(null), addUpdatedAt<object>(changes));
}

/** Adds an update that fails the whole batch if `document` changed after it was read. */
export function addGuardedUpdate<T>(
  batch: WriteBatch,
  document: StoredDocument<T>,
  changes: DocumentChanges<T>,
): void {
  batch.update(document.reference.withConverter(null), addUpdatedAt<object>(changes), {
    lastUpdateTime: document.updateTime,
  });
}

/**
 * Fails the batch if `document` changed after it was read. Firestore keeps `updateTime` on a write
 * that changes nothing, so concurrent guards conflict neither with each other nor wake listeners.
 */
export function addGuard<T extends { id: string }>(
  batch: WriteBatch,
  document: StoredDocument<T>,
): void {
  const reference = document.reference.withConverter(null);
  batch.update(reference, { id: document.data.id }, { lastUpdateTime: document.updateTime });
}

/**
 * Repeats `operation` while its commit fails on a precondition. It takes the place of transactions,
 * whose locks stall for seconds when many writers meet on one document.
 */
export async function retryOnConflict<T>(operation: () => Promise<T>): Promise<T> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await operation();
    } catch (error) {
      if (
        retryCount === MAX_CONFLICT_RETRY_COUNT ||
        !conflictErrorSchema.safeParse(error).success
      ) {
        throw error;
      }
      await sleep(Math.random() * retryCount * CONFLICT_BACKOFF_STEP_MS);
    }
  }
}

/** Commits `changes` unless `document` changed after it was read. Empty changes write nothing. */
export async function commitGuardedUpdate<T extends object>(
  document: StoredDocument<T>,
  changes: Partial<T>,
): Promise<T> {
  if (Object.keys(changes).length > 0) {
    const batch = firestore.batch();
    addGuardedUpdate(batch, document, changes);
    await batch.commit();
  }
  return { ...document.data, ...changes };
}

/** Atomically applies `getChanges` to one document, and returns the document as it then stands. */
export function updateDocument<T extends object>(
  reference: DocumentReference<T>,
  getChanges: (current: T) => Partial<T>,
): Promise<T> {
  return retryOnConflict(async () => {
    const document = await requireDocument(reference);
    return commitGuardedUpdate(document, getChanges(document.data));
  });
}
