import { z } from 'zod';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the cache uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
}

/** A column that holds JSON of the shape `schema`. */
export function createJsonColumn<T>(schema: z.ZodType<T>): z.ZodType<T> {
  return z.string().transform((text) => schema.parse(JSON.parse(text)));
}

export async function selectRows<T>(
  database: Database,
  rowSchema: z.ZodType<T>,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<T[]> {
  const rows = await database.getAllAsync(sql, parameters);
  return rows.map((row) => rowSchema.parse(row));
}

const dataRowSchema = z.object({ data: z.string() });
const countRowSchema = z.object({ count: z.number() });

/** Runs a query that selects one JSON column named `data`. */
export async function selectData<T>(
  database: Database,
  schema: z.ZodType<T>,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<T[]> {
  const rows = await selectRows(database, dataRowSchema, sql, parameters);
  return rows.map((row) => schema.parse(JSON.parse(row.data)));
}

/** Runs a query that selects one number named `count`. */
export async function selectCount(
  database: Database,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const [row] = await selectRows(database, countRowSchema, sql, parameters);
  return row?.count ?? 0;
}

/** For `column IN ${JSON_LIST}`, with a JSON array as the parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export type SyncedRow = { id: string; updated_at: number } & Record<string, SqlValue>;

/** Inserts or updates `rows` in one statement. A row older than the stored one is ignored. */
export async function upsertRows(
  database: Database,
  table: string,
  rows: SyncedRow[],
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) {
    return;
  }
  const columns = Object.keys(firstRow);
  await database.runAsync(
    `INSERT INTO ${table} (${columns.join()})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}
     WHERE excluded.updated_at >= ${table}.updated_at`,
    [JSON.stringify(rows)],
  );
}

export async function runTransaction<T>(
  database: Database,
  operation: () => Promise<T>,
): Promise<T> {
  await database.execAsync('BEGIN');
  try {
    const result = await operation();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    await database.execAsync('ROLLBACK');
    throw error;
  }
}
