import { z } from 'zod';

import { agentSchema } from '@/domain/models/agent';
import { channelSchema } from '@/domain/models/channel';
import { templateSchema } from '@/domain/models/template';
import { workspaceSchema } from '@/domain/models/workspace';

import type { Cache } from './cache';
import { selectData, type Database } from './database';

/** Data that is small enough to be cached whole, as one JSON value. */
export interface CachedDocument<T> {
  name: string;
  schema: z.ZodType<T>;
}

/** The signed-in user. Firebase Auth reports it only after a network request, too late for the first screen. */
export const CACHED_USER = {
  name: 'user',
  schema: z.object({ uid: z.string(), email: z.string() }).nullable(),
};

/** The agent to whom all cached data belongs. */
export const CACHED_AGENT = { name: 'agent', schema: agentSchema };
export const CACHED_WORKSPACE = { name: 'workspace', schema: workspaceSchema };
export const CACHED_TEAM = { name: 'team', schema: z.array(agentSchema) };
export const CACHED_CHANNELS = { name: 'channels', schema: z.array(channelSchema) };
export const CACHED_TEMPLATES = { name: 'templates', schema: z.array(templateSchema) };

export async function readCachedDocument<T>(
  database: Database,
  { name, schema }: CachedDocument<T>,
): Promise<T | null> {
  const [value] = await selectData(database, schema, 'SELECT data FROM documents WHERE name = ?', [
    name,
  ]);
  return value ?? null;
}

export async function writeCachedDocument<T>(
  cache: Cache,
  { name }: CachedDocument<T>,
  value: T,
): Promise<void> {
  await cache.write(['documents'], (database) =>
    database.runAsync('REPLACE INTO documents (name, data) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]),
  );
}
