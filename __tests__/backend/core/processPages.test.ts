import { randomUUID } from 'node:crypto';

import { firestore } from '@/functions/src/core/firebaseAdmin';
import { processPages } from '@/functions/src/core/processEach';

it('reaches the documents behind a page on which every document fails', async () => {
  const jobs = firestore.collection(`jobs-${randomUUID()}`);
  await Promise.all([1, 2, 3, 4, 5].map((dueAt) => jobs.add({ dueAt })));
  const processedTimes = [];

  await processPages(jobs.where('dueAt', '<', 10), { pageSize: 2, concurrency: 1 }, ({ dueAt }) => {
    if (dueAt <= 2) {
      return Promise.reject(new Error(`Job with dueAt ${dueAt} always fails`));
    }
    processedTimes.push(dueAt);
    return Promise.resolve();
  });

  expect(processedTimes).toEqual([3, 4, 5]);
});
