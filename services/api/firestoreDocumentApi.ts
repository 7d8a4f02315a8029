import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  updateDoc,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';

import { AppError } from '@/domain/errors';

import type { CollectionSource, DocumentApi, SyncedDocument } from './documentApi';
import { throwAppError, toAppError } from './firebaseErrors';

const WRITE_TIMEOUT_MS = 15_000;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function toSyncedDocument(snapshot: QueryDocumentSnapshot): SyncedDocument {
  const { updatedAt, ...data } = snapshot.data();
  return {
    id: snapshot.id,
    data,
    updatedAt: updatedAt instanceof Timestamp ? updatedAt.toMillis() : 0,
  };
}

function toOptionalDocument(snapshot: DocumentSnapshot): SyncedDocument | null {
  return snapshot.exists() ? toSyncedDocument(snapshot) : null;
}

function isConfirmed(metadata: SnapshotMetadata): boolean {
  return !metadata.fromCache && !metadata.hasPendingWrites;
}

async function fetchDocuments(documentQuery: Query): Promise<SyncedDocument[]> {
  const snapshot = await getDocsFromServer(documentQuery).catch(throwAppError);
  return snapshot.docs.map(toSyncedDocument);
}

/** The SDK keeps a write pending for as long as it is offline. */
function waitForWrite(write: Promise<void>, path: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutError = new AppError(
      'no_connection',
      `Write to ${path} exceeded ${WRITE_TIMEOUT_MS} ms`,
    );
    const timer = setTimeout(() => reject(timeoutError), WRITE_TIMEOUT_MS);
    write.then(resolve, (error) => reject(toAppError(error))).finally(() => clearTimeout(timer));
  });
}

export function createFirestoreDocumentApi(firestore: Firestore): DocumentApi {
  function createQuery(source: CollectionSource): Query {
    const documents = source.isGroup
      ? collectionGroup(firestore, source.path)
      : collection(firestore, source.path);
    return source.where
      ? query(documents, where(source.where.field, '==', source.where.equals))
      : documents;
  }

  function createChangeQuery(source: CollectionSource, since: number): Query {
    return query(createQuery(source), where('updatedAt', '>', Timestamp.fromMillis(since)));
  }

  return {
    watchDocument: (path, { onData, onError }) =>
      onSnapshot(doc(firestore, path), LISTEN_OPTIONS, {
        next(snapshot) {
          if (isConfirmed(snapshot.metadata)) {
            onData(toOptionalDocument(snapshot));
          }
        },
        error: (error) => onError(toAppError(error)),
      }),

    watchCollection: (source, { onData, onError }) =>
      onSnapshot(createQuery(source), LISTEN_OPTIONS, {
        next(snapshot) {
          if (isConfirmed(snapshot.metadata)) {
            onData(snapshot.docs.map(toSyncedDocument));
          }
        },
        error: (error) => onError(toAppError(error)),
      }),

    watchChanges: (source, since, { onData, onError }) =>
      onSnapshot(createChangeQuery(source, since), LISTEN_OPTIONS, {
        next(snapshot) {
          const documents = snapshot
            .docChanges(LISTEN_OPTIONS)
            .filter((change) => change.type !== 'removed' && !change.doc.metadata.hasPendingWrites)
            .map((change) => toSyncedDocument(change.doc));
          onData({ documents, isUpToDate: !snapshot.metadata.fromCache });
        },
        error: (error) => onError(toAppError(error)),
      }),

    fetchDocument: (path) =>
      getDocFromServer(doc(firestore, path)).then(toOptionalDocument, throwAppError),

    fetchPage(source, { orderField, after, pageSize }) {
      const ordered = query(
        createQuery(source),
        orderBy(orderField, 'desc'),
        orderBy('id', 'desc'),
      );
      const remaining =
        after === null ? ordered : query(ordered, startAfter(after.orderValue, after.id));
      return fetchDocuments(query(remaining, limit(pageSize)));
    },

    fetchChanges: (source, since) => fetchDocuments(createChangeQuery(source, since)),

    setDocument: (path, data) =>
      waitForWrite(setDoc(doc(firestore, path), { ...data, updatedAt: serverTimestamp() }), path),

    updateDocument: (path, changes) =>
      waitForWrite(
        updateDoc(doc(firestore, path), { ...changes, updatedAt: serverTimestamp() }),
        path,
      ),

    deleteDocument: (path) => waitForWrite(deleteDoc(doc(firestore, path)), path),
  };
}
