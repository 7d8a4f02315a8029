import { sendMessageContract } from '@/domain/callables/messages';
import { uploadOutboxFiles } from '@/services/attachments/uploadOutboxFiles';
import { cancelOutboxItem } from '@/services/cache/outbox';

import { buildAttachment } from '../../support/attachments';
import { stallUpload } from '../../support/fakes/FakeFilePort';
import { OutboxHarness } from '../../support/fakes/OutboxHarness';
import { buildOutboxMessage, buildSendResponse } from '../../support/records';
import { waitUntil } from '../../support/waitUntil';

class UploadHarness extends OutboxHarness {
  files = this.shop.services.files;
  progressRatios: (number | null)[] = [];
  private uploadController = new AbortController();

  override connect() {
    super.connect();
    this.uploadController.abort();
    this.uploadController = new AbortController();
    void uploadOutboxFiles({
      ...this.shop.services,
      cache: this.cache,
      signal: this.uploadController.signal,
      onProgress: (_messageId, ratio) => this.progressRatios.push(ratio),
    });
  }

  override disconnect() {
    super.disconnect();
    this.uploadController.abort();
  }

  enqueueFiles(...ids: string[]) {
    ids.forEach((id) => this.files.putFile('outgoing', id));
    const attachments = ids.map((id) => buildAttachment({ id, sizeBytes: 100 }));
    return this.enqueueItem(buildOutboxMessage({ id: 'message', body: 'Files', attachments }));
  }

  /** Resolves with the request once the upload has begun. Later uploads succeed. */
  async startStalledUpload() {
    const handleUpload = jest.fn().mockImplementationOnce(stallUpload).mockResolvedValue(200);
    this.files.handleUpload = handleUpload;
    await this.enqueueFiles('first');
    await waitUntil(() => expect(handleUpload).toHaveBeenCalled());
    return handleUpload.mock.calls[0][0];
  }

  waitForBodies(expectedBodies: string[]) {
    return waitUntil(() => expect(this.listRequestedBodies()).toEqual(expectedBodies));
  }
}

let harness: UploadHarness;

beforeEach(() => {
  harness = new UploadHarness();
  harness.handleSends(buildSendResponse);
  harness.connect();
});

afterEach(() => {
  harness.disconnect();
  jest.restoreAllMocks();
});

it('uploads the files, with progress over all of them, and then sends their ids', async () => {
  harness.files.handleUpload = async ({ onProgress }) => {
    onProgress?.(50);
    return 200;
  };

  await harness.enqueueFiles('first', 'second');

  await harness.waitForBodies(['Files']);
  expect(harness.progressRatios).toEqual([0.25, 0.75, null]);
  expect(harness.shop.services.functions.listRequests(sendMessageContract)).toMatchObject([
    { attachmentIds: ['first', 'second'] },
  ]);
});

it('holds back later messages of the same conversation only', async () => {
  await harness.startStalledUpload();

  await harness.enqueueItem(buildOutboxMessage({ body: 'Later' }));
  await harness.enqueueItem(buildOutboxMessage({ body: 'Other', conversationId: 'paul_1' }));

  await harness.waitForBodies(['Other']);
  expect(await harness.readRows()).toMatchObject([{ attemptCount: 0 }, { attemptCount: 0 }]);
});

it('uploads again after a restart, and keeps the order', async () => {
  await harness.startStalledUpload();
  await harness.enqueueItem(buildOutboxMessage({ body: 'Later' }));

  await harness.restart();

  await harness.waitForBodies(['Files', 'Later']);
  expect(harness.files.uploads).toMatchObject([{ id: 'first' }]);
});

it('does not repeat a finished upload when the send is repeated', async () => {
  harness.handleSends(() => new Promise(jest.fn()));
  await harness.enqueueFiles('first');
  await harness.waitForBodies(['Files']);

  await harness.restart();

  await harness.waitForBodies(['Files', 'Files']);
  expect(harness.files.uploads).toHaveLength(1);
});

it('aborts the upload of a cancelled message, and sends the next', async () => {
  const { signal } = await harness.startStalledUpload();
  await harness.enqueueItem(buildOutboxMessage({ body: 'Later' }));

  await harness.cache.write(['outbox'], (database) => cancelOutboxItem(database, 'message'));

  await harness.waitForBodies(['Later']);
  expect(signal.aborted).toBe(true);
});

it('repeats an upload after a server error', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  harness.files.handleUpload = jest.fn().mockResolvedValueOnce(503).mockResolvedValue(200);

  await harness.enqueueFiles('first');

  await harness.waitForBodies(['Files']);
  expect(harness.files.handleUpload).toHaveBeenCalledTimes(2);
});

it('keeps a message whose file is refused, with the reason, and sends the next', async () => {
  harness.files.handleUpload = async () => 413;

  await harness.enqueueFiles('first');
  await harness.enqueueItem(buildOutboxMessage({ body: 'Later' }));

  await harness.waitForBodies(['Later']);
  expect((await harness.readRows())[0]).toMatchObject({
    item: { body: 'Files' },
    refusal: 'attachment_too_large',
  });
});

it('sends a file that exists only on the server without an upload', async () => {
  await harness.enqueueItem(
    buildOutboxMessage({ body: 'Files', attachments: [buildAttachment()] }),
  );

  await harness.waitForBodies(['Files']);
  expect(harness.files.uploads).toEqual([]);
});
