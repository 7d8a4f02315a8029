import type { CallableContract } from '@/domain/callables/contract';
import { json, Router, type ErrorRequestHandler } from 'express';
import type { z } from 'zod';

import { registerAccount, requireAccount, type AccountState } from './accounts';
import { accountContracts, registerAccountContract } from './controlContracts';
import { sendAsCustomer } from './customerMessages';
import { emitStatus } from './statuses';
import { addTemplate, reviewTemplate } from './templates';
import { verifyWebhook } from './webhooks';

/** A customer can send 100 MB, and base64 adds a third. */
const MAX_REQUEST_SIZE = '140mb';

const reportError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof Error) {
    response.status(400).type('text/plain').send(error.message);
  } else {
    next(error);
  }
};

export function createControlRouter(): Router {
  const router = Router().use(json({ limit: MAX_REQUEST_SIZE }));

  function addOperation<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
    { name, requestSchema, responseSchema }: CallableContract<RequestSchema, ResponseSchema>,
    handle: (
      account: AccountState,
      options: z.output<RequestSchema>,
    ) => z.input<ResponseSchema> | Promise<z.input<ResponseSchema>>,
  ): void {
    router.post(`/${name}/:accountId`, async (request, response) => {
      const account = requireAccount(request.params.accountId);
      response.json(responseSchema.parse(await handle(account, requestSchema.parse(request.body))));
    });
  }

  router.post(`/${registerAccountContract.name}`, (request, response) => {
    const { requestSchema, responseSchema } = registerAccountContract;
    response.json(responseSchema.parse(registerAccount(requestSchema.parse(request.body))));
  });
  addOperation(accountContracts.updateAccount, (account, changes) =>
    Object.assign(account, changes),
  );
  addOperation(accountContracts.verifyWebhook, verifyWebhook);
  addOperation(accountContracts.sendAsCustomer, sendAsCustomer);
  addOperation(accountContracts.listMessages, (account) => [...account.messages.values()]);
  addOperation(accountContracts.emitStatus, emitStatus);
  addOperation(accountContracts.addTemplate, addTemplate);
  addOperation(accountContracts.listTemplates, (account) => account.templates);
  addOperation(accountContracts.reviewTemplate, reviewTemplate);
  addOperation(accountContracts.injectFault, (account, fault) => {
    account.faults.push(fault);
    return {};
  });
  addOperation(accountContracts.getFile, (account, { mediaId }) => {
    const file = account.files.get(mediaId);
    if (file === undefined) {
      throw new Error(`Account ${account.accountId} has no media ${mediaId}`);
    }
    return { ...file, base64: file.bytes.toString('base64') };
  });

  return router.use(reportError);
}
