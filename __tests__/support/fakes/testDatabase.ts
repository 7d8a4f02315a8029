import { Database as WasmDatabase } from 'node-sqlite3-wasm';

import { createCache } from '@/services/cache/cache';
import type { Database } from '@/services/cache/database';

/** Real SQLite, in memory. */
export function openTestDatabase(): Database {
  const database = new WasmDatabase();
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
  };
}

/** Pass the same `database` again to simulate a restart. */
export function createTestCache(database = openTestDatabase()) {
  return createCache(Promise.resolve(database));
}
