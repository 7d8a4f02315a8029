import type { CallableContract } from '@/domain/callables/contract';
import type { FunctionsApi } from '@/services/api/functionsApi';

import type { FakeNetwork } from './FakeNetwork';

/** Checks requests and responses against their contracts. A callable without a handler answers `{}`. */
export class FakeFunctionsApi implements FunctionsApi {
  private calls: { name: string; request: unknown }[] = [];
  private handlers = new Map();
  private network: FakeNetwork;

  constructor(network: FakeNetwork) {
    this.network = network;
  }

  setHandler(contract: CallableContract, handleRequest: (request) => unknown) {
    this.handlers.set(contract.name, handleRequest);
  }

  listRequests(contract: CallableContract) {
    return this.calls.filter((call) => call.name === contract.name).map((call) => call.request);
  }

  async call(contract, input) {
    this.network.assertOnline();
    const request = contract.requestSchema.parse(input);
    this.calls.push({ name: contract.name, request });
    return contract.responseSchema.parse((await this.handlers.get(contract.name)?.(request)) ?? {});
  }

  getUrl(functionName: string) {
    return `https://functions.invalid/${functionName}`;
  }
}
