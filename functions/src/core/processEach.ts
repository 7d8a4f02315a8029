import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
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

/** `processEach` over all pages of `query`. The cursor moves past documents that fail on every run. */
export async function processPages<T>(
  query: Query<T>,
  { pageSize, concurrency }: { pageSize: number; concurrency: number },
  processDocument: (data: T) => Promise<void>,
): Promise<void> {
  let pageQuery: Query<T> | undefined = query;
  while (pageQuery !== undefined) {
    const page: QueryDocumentSnapshot<T>[] = (await pageQuery.limit(pageSize).get()).docs;
    await processEach(page, concurrency, processDocument);
    const lastOfFullPage = page[pageSize - 1];
    pageQuery = lastOfFullPage && query.startAfter(lastOfFullPage);
  }
}
