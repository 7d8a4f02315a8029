import pLimit from 'p-limit';

import { discardPendingChanges } from './conversations';
import { runTransaction, type Database } from './database';
import { migrateDatabase } from './migrations';

export const TABLES = [
  'documents',
  'sync_states',
  'contacts',
  'conversations',
  'pending_changes',
  'entries',
  'outbox',
  'drafts',
] as const;

export type Table = (typeof TABLES)[number];

type Operation<T> = (database: Database) => Promise<T>;
type ChangeListener = (changedTables: readonly Table[]) => void;

/** The device's SQLite database. Operations run one at a time, in the order of their calls. */
export interface Cache {
  read<T>(operation: Operation<T>): Promise<T>;
  /** Runs `operation` in a transaction, then tells the listeners that `tables` changed. */
  write<T>(tables: readonly Table[], operation: Operation<T>): Promise<T>;
  subscribe(listener: ChangeListener): () => void;
}

async function prepareDatabase(database: Database): Promise<Database> {
  // No other connection opens the file, so SQLite need not lock it for each statement.
  await database.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
  await migrateDatabase(database);
  await runTransaction(database, () => discardPendingChanges(database));
  return database;
}

export function createCache(openedDatabase: Promise<Database>): Cache {
  const preparedDatabase = openedDatabase.then(prepareDatabase);
  // One connection serves all queries, and a transaction does not exclude the others by itself.
  const runExclusively = pLimit(1);
  const listeners = new Set<ChangeListener>();

  function read<T>(operation: Operation<T>): Promise<T> {
    return runExclusively(async () => operation(await preparedDatabase));
  }

  return {
    read,
    async write(tables, operation) {
      const result = await read((database) => runTransaction(database, () => operation(database)));
      listeners.forEach((listener) => listener(tables));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function clearTables(cache: Cache, tables: readonly Table[]): Promise<void> {
  return cache.write(tables, (database) =>
    database.execAsync(tables.map((table) => `DELETE FROM ${table};`).join('')),
  );
}
