import { array, assert, asyncProperty, constantFrom } from 'fast-check';

import { AppError } from '@/domain/errors';
import { getEntriesPath } from '@/domain/paths';
import { cancelOutboxItem } from '@/services/cache/outbox';

import { OutboxHarness } from '../../support/fakes/OutboxHarness';
import { WORKSPACE_ID } from '../../support/fakes/testShop';
import { buildOutboxMessage, buildSendResponse } from '../../support/records';

const LATENCY_MS = 100;
const NEVER_ANSWERED = new Promise(() => undefined);

let outbox: OutboxHarness;

beforeEach(() => {
  jest.useFakeTimers();
  outbox = new OutboxHarness();
});

afterEach(() => {
  outbox.disconnect();
  jest.useRealTimers();
});

async function flushItems(...items) {
  for (const item of items) {
    await outbox.enqueueItem(item);
  }
  outbox.connect();
  await jest.advanceTimersByTimeAsync(120_000);
}

it('sends an item that was added twice once', async () => {
  const item = buildOutboxMessage({ body: 'Once' });
  outbox.handleSends(buildSendResponse);

  await flushItems(item, item);

  expect(outbox.listRequestedBodies()).toEqual(['Once']);
});

it('writes a note under its own id', async () => {
  await flushItems({
    type: 'note',
    id: 'note-1',
    conversationId: 'mara_1',
    body: 'Reserved',
    createdAt: 1,
  });

  const note = outbox.shop.services.documents.get(
    `${getEntriesPath(WORKSPACE_ID, 'mara_1', 'notes')}/note-1`,
  );
  expect(note).toMatchObject({ body: 'Reserved', agentId: 'jonas' });
});

it('keeps a refused item with its text and sends the next', async () => {
  const refusal = new AppError('send_refused', 'Refused', { sendError: 'body_too_long' });
  outbox.handleSends(jest.fn(buildSendResponse).mockRejectedValueOnce(refusal));

  await flushItems(buildOutboxMessage({ body: 'Refused' }), buildOutboxMessage());

  expect(await outbox.readRows()).toMatchObject([
    { item: { body: 'Refused' }, refusal: 'body_too_long' },
  ]);
});

it('waits and continues when the send rate is exceeded', async () => {
  outbox.handleSends(
    jest.fn(buildSendResponse).mockRejectedValueOnce(new AppError('send_rate_exceeded', 'Limit')),
  );

  await flushItems(buildOutboxMessage({ body: 'First' }), buildOutboxMessage({ body: 'Second' }));

  expect(outbox.listRequestedBodies()).toEqual(['First', 'First', 'Second']);
});

it('holds back the next item while the server is still sending the previous one', async () => {
  outbox.handleSends((request) => buildSendResponse(request, { status: 'queued' }));

  await flushItems(buildOutboxMessage({ body: 'First' }), buildOutboxMessage({ body: 'Second' }));

  expect(new Set(outbox.listRequestedBodies())).toEqual(new Set(['First']));
});

it('does not let a slow conversation hold up another', async () => {
  outbox.handleSends(() => NEVER_ANSWERED);

  await flushItems(
    buildOutboxMessage({ body: 'Slow' }),
    buildOutboxMessage({ body: 'Other', conversationId: 'paul_1' }),
  );

  expect(outbox.listRequestedBodies()).toEqual(['Slow', 'Other']);
});

it('cannot cancel an item after its first attempt', async () => {
  const item = buildOutboxMessage();
  outbox.handleSends(() => NEVER_ANSWERED);

  await flushItems(item);

  expect(await outbox.cache.write([], (database) => cancelOutboxItem(database, item.id))).toBe(
    false,
  );
});

it('delivers each message exactly once and in order, whatever happens to the connection', async () => {
  const steps = constantFrom(
    'sendToMara',
    'sendToPaul',
    'disconnect',
    'connect',
    'loseRequest',
    'loseResponse',
    'restart',
    'wait',
  );

  await assert(
    asyncProperty(array(steps, { maxLength: 40, size: 'max' }), async (stepNames) => {
      outbox = new OutboxHarness();
      const queuedIds = { mara_1: [], paul_1: [] };
      const deliveredIds = { mara_1: [], paul_1: [] };
      const faults: string[] = [];
      // Like the server, this delivers a messageId when it first sees it.
      outbox.handleSends(async (request) => {
        const fault = faults.shift();
        await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
        if (
          fault !== 'request' &&
          !deliveredIds[request.conversationId].includes(request.messageId)
        ) {
          deliveredIds[request.conversationId].push(request.messageId);
        }
        if (fault !== undefined) {
          throw new AppError('no_connection', `The ${fault} was lost`);
        }
        return buildSendResponse(request);
      });

      function sendMessage(conversationId: string) {
        const item = buildOutboxMessage({ conversationId });
        queuedIds[conversationId].push(item.id);
        return outbox.enqueueItem(item);
      }
      const stepFunctions = {
        sendToMara: () => sendMessage('mara_1'),
        sendToPaul: () => sendMessage('paul_1'),
        disconnect: () => outbox.disconnect(),
        connect: () => outbox.connect(),
        loseRequest: () => faults.push('request'),
        loseResponse: () => faults.push('response'),
        restart: () => outbox.restart(),
        wait: () => jest.advanceTimersByTimeAsync(1500),
      };

      outbox.connect();
      for (const stepName of stepNames) {
        await stepFunctions[stepName]();
        await jest.advanceTimersByTimeAsync(LATENCY_MS / 3);
      }
      outbox.connect();
      await jest.advanceTimersByTimeAsync(3_600_000);
      outbox.disconnect();

      expect(deliveredIds).toEqual(queuedIds);
      expect(await outbox.readRows(['mara_1', 'paul_1'])).toEqual([]);
    }),
    { seed: 1, numRuns: 100 },
  );
});
