import { sendMessageContract } from '@/domain/callables/messages';
import { addOutboxItem, readOutboxRows, type OutboxItem } from '@/services/cache/outbox';
import { flushOutbox } from '@/services/sync/flushOutbox';

import { createTestCache, openTestDatabase } from './testDatabase';
import { createTestShop } from './testShop';

/** Runs the outbox as the app does: while it is online, and anew after each restart. */
export class OutboxHarness {
  shop = createTestShop();
  private database = openTestDatabase();
  cache = createTestCache(this.database);
  private controller = new AbortController();

  handleSends(handleRequest: (request) => unknown) {
    this.shop.services.functions.setHandler(sendMessageContract, handleRequest);
  }

  listRequestedBodies() {
    return this.shop.services.functions
      .listRequests(sendMessageContract)
      .map((request) => sendMessageContract.requestSchema.parse(request).body);
  }

  enqueueItem(item: OutboxItem) {
    return this.cache.write(['outbox'], (database) => addOutboxItem(database, item));
  }

  readRows(conversationIds = ['mara_1']) {
    return this.cache.read((database) => readOutboxRows(database, conversationIds));
  }

  connect() {
    this.controller.abort();
    this.controller = new AbortController();
    this.shop.services.connectivity.setOnline(true);
    void flushOutbox({
      ...this.shop.services,
      cache: this.cache,
      author: this.shop.agent,
      signal: this.controller.signal,
    });
  }

  disconnect() {
    this.shop.services.connectivity.setOnline(false);
    this.controller.abort();
  }

  async restart() {
    this.controller.abort();
    // A killed process leaves no open transaction behind, so the queued operations end first.
    await this.cache.read(() => Promise.resolve());
    this.cache = createTestCache(this.database);
    if (this.shop.services.connectivity.isOnline) {
      this.connect();
    }
  }
}
