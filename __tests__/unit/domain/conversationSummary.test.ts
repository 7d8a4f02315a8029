import { assert, property, shuffledSubarray } from 'fast-check';

import {
  createMessagePreview,
  createSnippet,
  getSummaryChanges,
  type SummaryEntry,
} from '@/domain/rules/conversationSummary';

import { CUSTOMER_NUMBER } from '../../support/customers';
import { buildTestConversation, buildTestMessage } from '../../support/records';

function buildEntry(waitEffect: SummaryEntry['waitEffect'], createdAt: number): SummaryEntry {
  const preview = createMessagePreview(buildTestMessage({ id: `entry-${createdAt}`, createdAt }));
  return {
    preview,
    createdAt,
    waitEffect,
    senderAddress: waitEffect === 'request' ? CUSTOMER_NUMBER : undefined,
  };
}

function applyEntries(entries: SummaryEntry[], conversation = buildTestConversation()) {
  return entries.reduce(
    (current, entry) => ({ ...current, ...getSummaryChanges(current, entry) }),
    conversation,
  );
}

it('dates the wait from the first unanswered request', () => {
  expect(
    applyEntries([buildEntry('request', 1000), buildEntry('request', 2000)]).firstUnansweredAt,
  ).toBe(1000);
});

it('ends the wait with an answer', () => {
  expect(
    applyEntries([buildEntry('request', 1000), buildEntry('answer', 2000)]).firstUnansweredAt,
  ).toBeNull();
});

it('does not restart the wait when an answered request is redelivered', () => {
  const request = buildEntry('request', 1000);

  expect(applyEntries([request, buildEntry('answer', 2000), request]).firstUnansweredAt).toBeNull();
});

it('keeps the wait of a request that arrived while the answer was being sent', () => {
  const conversation = buildTestConversation({ lastUnreadEntryId: 'entry-3000' });
  const entries = [
    buildEntry('request', 1000),
    buildEntry('request', 3000),
    buildEntry('answer', 2000),
  ];

  expect(applyEntries(entries, conversation).firstUnansweredAt).toBe(3000);
});

it('gives the same summary for any order of inbound entries', () => {
  const entries = [1000, 2000, 3000, 4000].map((createdAt) => buildEntry('request', createdAt));

  assert(
    property(shuffledSubarray(entries, { minLength: entries.length }), (shuffledEntries) => {
      expect(applyEntries(shuffledEntries)).toEqual(applyEntries(entries));
    }),
    { seed: 1 },
  );
});

it('leaves a collapsed quote out of the snippet', () => {
  const message = buildTestMessage({ body: 'Thanks!\n\n> Earlier text', quoteStartIndex: 9 });

  expect(createMessagePreview(message).snippet).toBe('Thanks!');
});

it.each([
  ['Order 10517', 'Order 10517 – Dear team'],
  ['AW: Order 10517', 'Dear team'],
])('previews a mail with the subject "%s" as "%s"', (subject, expectedSnippet) => {
  const message = buildTestMessage({ channel: 'email', subject, body: 'Dear team' });

  expect(createMessagePreview(message).snippet).toBe(expectedSnippet);
});

it('does not cut a snippet inside an emoji', () => {
  expect(createSnippet(`a${'🌻'.repeat(200)}`)).toBe(`a${'🌻'.repeat(139)}`);
});
