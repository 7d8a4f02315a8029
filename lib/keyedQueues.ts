import pLimit, { type Limit } from 'p-limit';

/** Returns a function that gives each key its own queue, which runs one task at a time. */
export function createKeyedQueues(): (key: string) => Limit {
  const queuesByKey = new Map<string, Limit>();
  return (key) => {
    const queue = queuesByKey.get(key) ?? pLimit(1);
    queuesByKey.set(key, queue);
    return queue;
  };
}
