import {
  array,
  assert,
  constantFrom,
  property,
  shuffledSubarray,
  tuple,
  constant,
} from 'fast-check';

import type { MessageStatus } from '@/domain/models/message';
import { advanceStatus } from '@/domain/rules/messageStatus';

function applyReports(reports: MessageStatus[]) {
  return reports.reduce(advanceStatus, 'queued');
}

it.each<[MessageStatus[], MessageStatus]>([
  [['sent', 'delivered', 'read'], 'read'],
  [['read', 'sent'], 'read'],
  [['sent', 'failed'], 'failed'],
  [['failed', 'sent'], 'failed'],
  [['failed', 'delivered'], 'delivered'],
  [['delivered', 'failed'], 'delivered'],
])('ends the reports %j as %s', (reports, expectedStatus) => {
  expect(applyReports(reports)).toBe(expectedStatus);
});

it('ends in the same status for any order and repetition of the reports', () => {
  const reportLists = array(
    constantFrom<MessageStatus>('sent', 'delivered', 'read', 'failed'),
  ).chain((reports) =>
    tuple(
      constant(reports),
      shuffledSubarray([...reports, ...reports], { minLength: 2 * reports.length }),
    ),
  );

  assert(
    property(reportLists, ([reports, shuffledReports]) => {
      expect(applyReports(shuffledReports)).toBe(applyReports(reports));
    }),
    { seed: 1, numRuns: 500 },
  );
});
