import { subDays } from 'date-fns/subDays';

import { getEntriesPath, getWorkspacePath } from '@/domain/paths';
import { readConversation } from '@/services/cache/conversations';
import { selectCount } from '@/services/cache/database';
import { readSyncState, writeSyncState } from '@/services/cache/syncStates';
import { readTimeline } from '@/services/cache/timeline';
import { createConversationStream, createTimelineStreams } from '@/services/sync/streams';
import {
  backfillAll,
  backfillPage,
  loadFirstPage,
  refreshStream,
  watchStream,
} from '@/services/sync/syncStream';
import { syncWorkspace } from '@/services/sync/syncWorkspace';

import { putConversation, putMessage } from '../../support/fakes/testConversations';
import { createTestShop, WORKSPACE_ID } from '../../support/fakes/testShop';
import { buildTestConversation, buildTestMessage, toSyncedDocument } from '../../support/records';
import { waitUntil } from '../../support/waitUntil';

const stream = { ...createConversationStream(WORKSPACE_ID), pageSize: 10 };

let shop;
let controller;
let context;

beforeEach(() => {
  shop = createTestShop();
  controller = new AbortController();
  context = { ...shop.services, signal: controller.signal };
});

afterEach(() => controller.abort());

/** All have the same `lastMessageAt`, and were last written a minute apart. */
function putConversations(count: number) {
  for (let index = 0; index < count; index += 1) {
    const id = `conversation-${index}`;
    context.documents.put(
      `${stream.source.path}/${id}`,
      buildTestConversation({ id }),
      index * 60_000 + 1,
    );
  }
}

function countRows(table: string) {
  return context.cache.read((database) =>
    selectCount(database, `SELECT count(*) AS count FROM ${table}`),
  );
}

/** Holds the response to the next page request until the returned function is called. */
function deferNextPage() {
  const fetchPage = context.documents.fetchPage.bind(context.documents);
  let releasePage;
  const release = new Promise((resolve) => (releasePage = resolve));
  jest
    .spyOn(context.documents, 'fetchPage')
    .mockImplementationOnce((source, request) => release.then(() => fetchPage(source, request)));
  return releasePage;
}

function readStreamState() {
  return context.cache.read((database) => readSyncState(database, stream.key));
}

function readCachedTimeline(conversationId: string) {
  return context.cache.read((database) => readTimeline(database, [conversationId], 1000));
}

describe('a stream', () => {
  it('pages through documents with equal order values without a gap', async () => {
    putConversations(25);

    await backfillAll(context, stream);

    expect(await countRows('conversations')).toBe(25);
  });

  it('resumes an interrupted backfill without reading a page twice', async () => {
    putConversations(25);
    await backfillPage(context, stream);

    await backfillAll(context, stream);

    expect(context.documents.readCount).toBe(25);
  });

  it('caches one page when two tasks load the first page at the same time', async () => {
    putConversations(25);
    const write = context.cache.write;
    let secondLoad;
    // The second task finds no sync state just before the first task stores it.
    jest.spyOn(context.cache, 'write').mockImplementationOnce((tables, operation) => {
      secondLoad = loadFirstPage(context, stream);
      return write(tables, operation);
    });

    await loadFirstPage(context, stream);
    await secondLoad;

    expect(await countRows('conversations')).toBe(10);
  });

  it('keeps its paging cursor when a slower task stores an earlier page', async () => {
    putConversations(25);
    const releasePage = deferNextPage();
    const slowLoad = backfillPage(context, stream);
    await backfillPage(context, stream);
    await backfillPage(context, stream);
    const expectedState = await readStreamState();

    releasePage();
    await slowLoad;

    expect(await readStreamState()).toEqual(expectedState);
  });

  it('reads only the change and the overlap after a restart', async () => {
    putConversations(25);
    await backfillAll(context, stream);
    await refreshStream(context, stream);
    shop.patchDocument('conversations/conversation-3', { status: 'closed' });
    context.documents.readCount = 0;

    await refreshStream(context, stream);

    expect(context.documents.readCount).toBe(2);
  });

  it('stores a batch that the server has not confirmed without moving the cursor', async () => {
    putConversations(1);
    const documents = [toSyncedDocument(buildTestConversation(), 999_999)];
    context.documents.watchChanges = (_source, _since, { onData }) => {
      onData({ documents, isUpToDate: false });
      return jest.fn();
    };

    void watchStream(context, stream);

    await waitUntil(async () => expect(await countRows('conversations')).toBe(2));
    expect(await readStreamState()).toMatchObject({ changeCursor: 1 });
  });

  it('writes nothing once it is aborted', async () => {
    putConversations(5);

    const backfill = backfillPage(context, stream);
    controller.abort();
    await backfill;

    expect(await countRows('conversations')).toBe(0);
  });
});

it('hides an old note until the messages after it are cached', async () => {
  const note = {
    id: 'note',
    conversationId: 'mara_1',
    agentId: 'jonas',
    authorName: 'Jonas',
    body: 'Old',
    createdAt: 1,
  };
  context.documents.put(`${getEntriesPath(WORKSPACE_ID, 'mara_1', 'notes')}/note`, note);
  for (let createdAt = 2; createdAt < 62; createdAt += 1) {
    shop.putDocument('conversations/mara_1/messages', buildTestMessage({ createdAt }));
  }

  await Promise.all(
    createTimelineStreams(WORKSPACE_ID, ['mara_1']).map((entryStream) =>
      backfillPage(context, entryStream),
    ),
  );

  const { entries } = await readCachedTimeline('mara_1');
  expect(entries.map((entry) => entry.type)).toEqual(Array(50).fill('message'));
});

describe('the workspace sync', () => {
  it('caches the timelines of the first 30 open conversations', async () => {
    for (let index = 0; index <= 30; index += 1) {
      putConversation(shop, {
        contact: { id: `contact-${index}` },
        messages: [{ createdAt: 1000 + index }],
      });
    }

    void syncWorkspace(context, WORKSPACE_ID);

    await waitUntil(async () => expect(await countRows('entries')).toBe(30));
    expect(await readCachedTimeline('contact-0_1')).toMatchObject({ isLoaded: false });
  });

  it('keeps a prefetched timeline current', async () => {
    putConversation(shop);
    void syncWorkspace(context, WORKSPACE_ID);
    await waitUntil(async () => expect(await countRows('entries')).toBe(1));

    putMessage(shop);

    await waitUntil(async () => expect(await countRows('entries')).toBe(2));
  });

  it('forgets a conversation that was purged while the device was away', async () => {
    putConversations(1);
    await backfillAll(context, stream);
    const expiredState = {
      changeCursor: 1,
      backfillCursor: null,
      lastSyncedAt: subDays(Date.now(), 31).getTime(),
    };
    await context.cache.write([], (database) => writeSyncState(database, stream.key, expiredState));
    context.documents.remove(getWorkspacePath(WORKSPACE_ID, 'conversations', 'conversation-0'));

    void syncWorkspace(context, WORKSPACE_ID);

    await waitUntil(async () =>
      expect(
        await context.cache.read((database) => readConversation(database, 'conversation-0')),
      ).toBeNull(),
    );
  });
});
