import { json, raw, Router } from 'express';

import {
  describePhoneNumber,
  listPermissions,
  listPhoneNumbers,
  subscribeApp,
} from './accountEndpoints';
import { defineEndpoint, type EndpointContext } from './endpoint';
import { acceptUpload, describeFile, requireFile } from './mediaEndpoints';
import { acceptMessage } from './messageEndpoints';
import {
  createTemplate,
  deleteTemplates,
  editTemplate,
  findTemplate,
  listTemplates,
} from './templateEndpoints';

/** Numbers, templates and files share one space of ids. */
function describeObject(context: EndpointContext): object {
  return context.request.params.id === context.account.phoneNumberId
    ? describePhoneNumber(context)
    : (findTemplate(context) ?? describeFile(context));
}

export function createGraphRouter(): Router {
  const downloadFile = defineEndpoint('media', (context) => requireFile(context).bytes);
  return Router()
    .use(json(), raw({ type: 'multipart/form-data', limit: '101mb' }))
    .get('/attachments/:id', downloadFile)
    .get('/:version/me/permissions', defineEndpoint('account', listPermissions))
    .get('/:version/:id', defineEndpoint('account', describeObject))
    .get('/:version/:id/phone_numbers', defineEndpoint('account', listPhoneNumbers))
    .post('/:version/:id/subscribed_apps', defineEndpoint('account', subscribeApp))
    .post('/:version/:id/messages', defineEndpoint('messages', acceptMessage))
    .post('/:version/:id/media', defineEndpoint('media', acceptUpload))
    .get('/:version/:id/message_templates', defineEndpoint('templates', listTemplates))
    .post('/:version/:id/message_templates', defineEndpoint('templates', createTemplate))
    .delete('/:version/:id/message_templates', defineEndpoint('templates', deleteTemplates))
    .post('/:version/:id', defineEndpoint('templates', editTemplate));
}
