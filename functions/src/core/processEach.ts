import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';

/** The loop of a scheduled job: a document that fails is logged and blocks no other. */
export async function processEach<T>(
  snapshots: QueryDocumentSnapshot<T>[],
  concurrency: number,
  processDocument: (data: T) => Promise<void>,
): Promise<void> {
  const limitConcurrency = pLimit(concurrency);
  await Promise.all(
    snapshots.map((snapshot) =>
      limitConcurrency(() => processDocument(snapshot.data())).catch((error: unknown) => {
        logger.error(`Processing ${snapshot.ref.path} failed`, error);
      }),
    ),
  );
}
