import type { AppError } from '@/domain/errors';

/** A document with the server time of its last write, in epoch milliseconds. */
export interface SyncedDocument<T = Record<string, unknown>> {
  id: string;
  data: T;
  updatedAt: number;
}

export interface CollectionSource {
  /** A collection's path, or the collection id when `isGroup` is set. */
  path: string;
  isGroup?: boolean;
  where?: { field: string; equals: string };
}

export interface PageRequest {
  /** A numeric field. Pages run from its highest value down, with the document id as tie-breaker. */
  orderField: string;
  after: { orderValue: number; id: string } | null;
  pageSize: number;
}

export interface ChangeBatch {
  documents: SyncedDocument[];
  /** False while the server has not confirmed that the listener has seen everything. */
  isUpToDate: boolean;
}

export interface Observer<T> {
  onData: (data: T) => void;
  /** The listener has ended when this is called. */
  onError: (error: AppError) => void;
}

type Unsubscribe = () => void;

/**
 * The app's use of Firestore. It reports only what the server has confirmed, never the empty result
 * that the SDK emits offline. Every promise rejects with an `AppError`.
 */
export interface DocumentApi {
  watchDocument(path: string, observer: Observer<SyncedDocument | null>): Unsubscribe;
  watchCollection(source: CollectionSource, observer: Observer<SyncedDocument[]>): Unsubscribe;
  watchChanges(
    source: CollectionSource,
    since: number,
    observer: Observer<ChangeBatch>,
  ): Unsubscribe;
  fetchDocument(path: string): Promise<SyncedDocument | null>;
  fetchPage(source: CollectionSource, request: PageRequest): Promise<SyncedDocument[]>;
  fetchChanges(source: CollectionSource, since: number): Promise<SyncedDocument[]>;
  /** The three writes are for documents that the user owns. They set `updatedAt`. */
  setDocument(path: string, data: object): Promise<void>;
  updateDocument(path: string, changes: object): Promise<void>;
  deleteDocument(path: string): Promise<void>;
}
