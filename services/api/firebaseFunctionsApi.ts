import { httpsCallableFromURL, type Functions } from 'firebase/functions';

import { throwAppError } from './firebaseErrors';
import type { FunctionsApi } from './functionsApi';

export function createFirebaseFunctionsApi(functions: Functions, baseUrl: string): FunctionsApi {
  function getUrl(functionName: string): string {
    return `${baseUrl}/${functionName}`;
  }

  return {
    async call(contract, request) {
      const callFunction = httpsCallableFromURL(functions, getUrl(contract.name), {
        timeout: contract.timeoutMs,
      });
      const response = await callFunction(request).catch(throwAppError);
      return contract.responseSchema.parse(response.data);
    },
    getUrl,
  };
}
