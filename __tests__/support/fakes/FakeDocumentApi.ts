import type { AppError } from '@/domain/errors';
import type {
  CollectionSource,
  DocumentApi,
  PageRequest,
  SyncedDocument,
} from '@/services/api/documentApi';

import type { FakeNetwork } from './FakeNetwork';

/** An in-memory Firestore without rules. `put` and `remove` are writes by the server. */
export class FakeDocumentApi implements DocumentApi {
  /** Counts the documents that the app has received. */
  readCount = 0;
  /** While set, every fetch and write rejects with it. */
  requestError: AppError | null = null;
  private documents = new Map<string, SyncedDocument>();
  private listeners = new Set<() => void>();
  private latestUpdate = 0;
  private network: FakeNetwork;

  constructor(network: FakeNetwork) {
    this.network = network;
    network.watchOnline(() => this.notifyListeners());
  }

  get(path: string) {
    return this.documents.get(path)?.data;
  }

  put(path: string, data: object, updatedAt = Math.max(Date.now(), this.latestUpdate + 0.01)) {
    this.latestUpdate = Math.max(this.latestUpdate, updatedAt);
    this.documents.set(path, {
      id: path.slice(path.lastIndexOf('/') + 1),
      data: { ...data },
      updatedAt,
    });
    this.notifyListeners();
  }

  patch(path: string, changes: object) {
    this.put(path, { ...this.get(path), ...changes });
  }

  remove(path: string) {
    this.documents.delete(path);
    this.notifyListeners();
  }

  list({ path, isGroup, where }: CollectionSource) {
    return [...this.documents]
      .filter(([documentPath, { id }]) =>
        isGroup ? documentPath.endsWith(`/${path}/${id}`) : documentPath === `${path}/${id}`,
      )
      .map(([, document]) => document)
      .filter(({ data }) => where === undefined || data[where.field] === where.equals);
  }

  watchDocument(path, { onData }) {
    const selectDocuments = () =>
      [this.documents.get(path)].filter((document) => document !== undefined);
    return this.watch(selectDocuments, ([document]) => onData(document ?? null));
  }

  watchCollection(source, { onData }) {
    return this.watch(
      () => this.list(source),
      (documents) => onData(documents),
    );
  }

  watchChanges(source, since, { onData }) {
    return this.watch(
      () => this.listChanges(source, since),
      (_, documents) => onData({ documents, isUpToDate: true }),
    );
  }

  async fetchDocument(path) {
    this.assertReachable();
    return this.documents.get(path) ?? null;
  }

  async fetchPage(source, { orderField, after, pageSize }: PageRequest) {
    this.assertReachable();
    const getPosition = (document) => ({ orderValue: document.data[orderField], id: document.id });
    const comparePositions = (first, second) =>
      second.orderValue - first.orderValue || second.id.localeCompare(first.id);
    const page = this.list(source)
      .filter((document) => after === null || comparePositions(after, getPosition(document)) < 0)
      .sort((first, second) => comparePositions(getPosition(first), getPosition(second)))
      .slice(0, pageSize);
    return this.countReads(page);
  }

  async fetchChanges(source, since) {
    this.assertReachable();
    return this.countReads(this.listChanges(source, since));
  }

  async setDocument(path, data) {
    this.assertReachable();
    this.put(path, data);
  }

  async updateDocument(path, changes) {
    this.assertReachable();
    this.patch(path, changes);
  }

  async deleteDocument(path) {
    this.assertReachable();
    this.remove(path);
  }

  private listChanges(source: CollectionSource, since: number) {
    return this.list(source).filter(({ updatedAt }) => updatedAt > since);
  }

  private countReads(documents: SyncedDocument[]) {
    this.readCount += documents.length;
    return documents;
  }

  private assertReachable() {
    this.network.assertOnline();
    if (this.requestError !== null) {
      throw this.requestError;
    }
  }

  private notifyListeners() {
    [...this.listeners].forEach((listener) => listener());
  }

  private watch(
    selectDocuments: () => SyncedDocument[],
    onChange: (documents: SyncedDocument[], changedDocuments: SyncedDocument[]) => void,
  ) {
    let knownDocuments: Set<SyncedDocument> | null = null;
    const emitChanges = () => {
      const documents = selectDocuments();
      const changedDocuments = documents.filter((document) => !knownDocuments?.has(document));
      if (
        this.network.isOnline &&
        (changedDocuments.length > 0 || documents.length !== knownDocuments?.size)
      ) {
        knownDocuments = new Set(documents);
        onChange(documents, this.countReads(changedDocuments));
      }
    };
    this.listeners.add(emitChanges);
    emitChanges();
    return () => void this.listeners.delete(emitChanges);
  }
}
