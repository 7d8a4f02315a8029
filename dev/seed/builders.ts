import type { Agent } from '@/domain/models/agent';
import type { Channel } from '@/domain/models/channel';
import type { Template } from '@/domain/models/template';
import type { Workspace } from '@/domain/models/workspace';
import { addDays } from 'date-fns/addDays';

type Fields<T, RequiredField extends keyof T> = Pick<T, RequiredField> & Partial<T>;

export function buildWorkspace(fields: Fields<Workspace, 'id'>): Workspace {
  return {
    name: 'Nordlicht Shoes',
    defaultLocale: 'en',
    defaultCountry: 'DE',
    subscriptionStatus: 'active',
    subscriptionEndsAt: addDays(Date.now(), 200).getTime(),
    createdAt: Date.now(),
    ...fields,
  };
}

export function buildAgent(fields: Fields<Agent, 'id' | 'workspaceId'>): Agent {
  return {
    authUid: fields.id,
    displayName: 'Jonas Weber',
    email: `${fields.id}@nordlicht.example`,
    role: 'agent',
    active: true,
    pushEnabled: true,
    locale: 'en',
    ...fields,
  };
}

export function buildChannel(fields: Fields<Channel, 'type' | 'workspaceId'>): Channel {
  return {
    id: fields.type,
    address: fields.type === 'email' ? 'hello@nordlicht.example' : '+49300000100',
    state: 'connected',
    lastError: null,
    ...fields,
  };
}

export function buildTemplate(fields: Fields<Template, 'id' | 'workspaceId'>): Template {
  return {
    name: 'Follow-up',
    channel: 'whatsapp',
    body: 'Hi {{first_name}}, we have an answer to your question. May we send it here?',
    language: 'en',
    providerTemplateName: 'follow_up',
    providerTemplateId: null,
    approval: 'approved',
    rejectionReason: null,
    hasUnsupportedParameters: false,
    ...fields,
  };
}
