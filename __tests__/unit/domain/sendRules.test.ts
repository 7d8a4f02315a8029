import { buildTemplate } from '@/dev/seed/builders';
import {
  findContentError,
  findContextError,
  type OutboundContent,
  type SendContext,
} from '@/domain/rules/sendValidation';

import { MEGABYTE } from '../../support/attachments';
import { CUSTOMER_NUMBER } from '../../support/customers';
import { buildTestContact, EMAIL_RECIPIENT, WHATSAPP_RECIPIENT } from '../../support/records';

const WINDOW_MS = 24 * 60 * 60 * 1000;

const WHATSAPP_TEXT: OutboundContent = {
  recipient: WHATSAPP_RECIPIENT,
  body: 'Hello',
  subject: null,
  attachments: [],
  template: null,
};
const EMAIL_TEXT = { ...WHATSAPP_TEXT, recipient: EMAIL_RECIPIENT, subject: 'Order' };
const TEMPLATE_MESSAGE = {
  ...WHATSAPP_TEXT,
  template: { id: 'follow-up', name: 'Follow-up', parameters: { first_name: 'Mara' } },
};

function buildContext(fields: Partial<SendContext> = {}): SendContext {
  return {
    contact: buildTestContact(),
    conversation: { lastInboundWhatsappAt: { [CUSTOMER_NUMBER]: 0 } },
    channel: { state: 'connected' },
    template: buildTemplate({ id: 'follow-up', workspaceId: 'shop' }),
    now: 0,
    ...fields,
  };
}

describe('findContentError', () => {
  it.each([
    ['whitespace', { ...WHATSAPP_TEXT, body: ' \n ' }, 'body_empty'],
    ['4,096 characters on WhatsApp', { ...WHATSAPP_TEXT, body: '🌻'.repeat(4096) }, null],
    ['4,097 characters on WhatsApp', { ...WHATSAPP_TEXT, body: 'a'.repeat(4097) }, 'body_too_long'],
    ['100,000 characters by e-mail', { ...EMAIL_TEXT, body: 'a'.repeat(100_000) }, null],
    ['100,001 characters by e-mail', { ...EMAIL_TEXT, body: 'a'.repeat(100_001) }, 'body_too_long'],
    ['an e-mail without a subject', { ...EMAIL_TEXT, subject: ' ' }, 'subject_required'],
    [
      'an attachment without text',
      {
        ...WHATSAPP_TEXT,
        body: '',
        attachments: [{ mimeType: 'image/jpeg', sizeBytes: 5 * MEGABYTE }],
      },
      null,
    ],
    [
      'a WhatsApp photo past 5 MB',
      { ...WHATSAPP_TEXT, attachments: [{ mimeType: 'image/jpeg', sizeBytes: 5 * MEGABYTE + 1 }] },
      'attachment_too_large',
    ],
  ])('returns the expected error, or null, for %s', (_description, content, expectedError) => {
    expect(findContentError(content)).toBe(expectedError);
  });
});

describe('findContextError', () => {
  it.each([
    ['free text at exactly 24 hours', WHATSAPP_TEXT, WINDOW_MS, null],
    ['free text one millisecond later', WHATSAPP_TEXT, WINDOW_MS + 1, 'window_closed'],
    ['an approved template after the window', TEMPLATE_MESSAGE, WINDOW_MS + 1, null],
    ['an e-mail after the window', EMAIL_TEXT, WINDOW_MS + 1, null],
  ])('returns the expected error, or null, for %s', (_description, content, now, expectedError) => {
    expect(findContextError(content, buildContext({ now }))).toBe(expectedError);
  });

  it('keeps a window per number', () => {
    const context = buildContext({
      conversation: { lastInboundWhatsappAt: { '+4915100000002': 0 } },
    });

    expect(findContextError(WHATSAPP_TEXT, context)).toBe('window_closed');
  });

  it.each(['not_connected', 'pending', 'error'] as const)(
    'blocks a channel in state %s',
    (state) => {
      expect(findContextError(EMAIL_TEXT, buildContext({ channel: { state } }))).toBe(
        'channel_unavailable',
      );
    },
  );

  it('refuses an address that the contact does not have', () => {
    const content = {
      ...EMAIL_TEXT,
      recipient: { ...EMAIL_RECIPIENT, address: 'other@example.test' },
    };

    expect(findContextError(content, buildContext())).toBe('recipient_unknown');
  });

  it('refuses a template that is not approved', () => {
    const template = buildTemplate({ id: 'follow-up', workspaceId: 'shop', approval: 'pending' });

    expect(findContextError(TEMPLATE_MESSAGE, buildContext({ template }))).toBe(
      'template_unavailable',
    );
  });

  it('refuses a template with an empty placeholder', () => {
    const content = {
      ...TEMPLATE_MESSAGE,
      template: { ...TEMPLATE_MESSAGE.template, parameters: { first_name: ' ' } },
    };

    expect(findContextError(content, buildContext())).toBe('template_parameters_invalid');
  });
});
