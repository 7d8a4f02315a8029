import { assert, constantFrom, json, jsonValue, property } from 'fast-check';

import { buildMessagesChange, buildWebhookBody } from '@/dev/simulators/whatsapp/webhooks';
import { formatCallbackData } from '@/functions/src/channels/whatsapp/callbackData';
import { parseWebhook } from '@/functions/src/channels/whatsapp/parser/parseWebhook';

import { CUSTOMER_NUMBER } from '../../support/customers';
import {
  buildMessageItem,
  buildTextItem,
  CUSTOMER_USER_ID,
  CUSTOMER_WA_ID,
} from '../../support/whatsappItems';

const RECEIVED_AT = Date.UTC(2027, 0, 8);
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };

function buildChange(items, phoneNumberId = '1') {
  return buildMessagesChange({ phoneNumber: '+49300000100', phoneNumberId }, items);
}

function parseChanges(...changes: object[]) {
  return parseWebhook(buildWebhookBody('9', changes), RECEIVED_AT);
}

function parseItems(items) {
  return parseChanges(buildChange(items));
}

describe('sender', () => {
  it.each([
    [{ from: CUSTOMER_WA_ID }, { address: CUSTOMER_NUMBER, providerAddress: null }],
    [{ from: '5215500000001' }, { address: '+525500000001', providerAddress: '+5215500000001' }],
    [{ from: '551180000001' }, { address: '+5511980000001', providerAddress: '+551180000001' }],
    [
      { from: undefined, from_user_id: CUSTOMER_USER_ID },
      { address: null, providerUserId: CUSTOMER_USER_ID },
    ],
    [{ from: CUSTOMER_USER_ID }, { address: null, providerUserId: CUSTOMER_USER_ID }],
  ])('of %j is %j', (fields, sender) => {
    expect(parseItems({ messages: [buildTextItem('Hi', fields)] })).toMatchObject([{ sender }]);
  });

  it('gets its own profile when a change holds several customers', () => {
    const contacts = [
      { wa_id: '4915100000002', profile: { name: 'Paul' } },
      { wa_id: CUSTOMER_WA_ID, user_id: CUSTOMER_USER_ID, profile: { name: 'Mara' } },
    ];

    expect(parseItems({ contacts, messages: [buildTextItem('Hi')] })).toMatchObject([
      { sender: { profileName: 'Mara', providerUserId: CUSTOMER_USER_ID } },
    ]);
  });

  it('never gets the profile of another number', () => {
    const contacts = [{ wa_id: '4915100000002', user_id: 'DE.2', profile: { name: 'Paul' } }];

    expect(parseItems({ contacts, messages: [buildTextItem('Hi')] })).toMatchObject([
      { sender: { profileName: null, providerUserId: null } },
    ]);
  });

  it('of a user id change is the previous id', () => {
    const system = { type: 'user_changed_user_id', previous_user_id: 'DE.1', user_id: 'AT.2' };
    const messages = [buildMessageItem({ from: undefined, type: 'system', system })];

    expect(parseItems({ messages })).toMatchObject([
      {
        sender: { providerUserId: 'DE.1' },
        changedSender: { providerUserId: 'AT.2' },
        isCustomerRequest: false,
      },
    ]);
  });
});

describe('message', () => {
  it.each([
    ['1700000000', 1_700_000_000_000],
    [undefined, RECEIVED_AT],
    ['yesterday', RECEIVED_AT],
    ['99999999999999999', RECEIVED_AT],
  ])('with the timestamp %j was sent at %i', (timestamp, sentAt) => {
    expect(parseItems({ messages: [buildTextItem('Hi', { timestamp })] })).toMatchObject([
      { sentAt },
    ]);
  });

  it.each([
    [{ context: { id: 'wamid.1' } }, { quotedProviderMessageId: 'wamid.1' }],
    [{ context: { forwarded: true } }, { quotedProviderMessageId: null }],
    [{ referral: { headline: 'Winter sale' } }, { referralText: 'Winter sale' }],
  ])('with %j has %j', (fields, expectedFields) => {
    expect(parseItems({ messages: [buildTextItem('Hi', fields)] })).toMatchObject([expectedFields]);
  });

  it('is never empty, whatever its content is', () => {
    const types = constantFrom(
      'text',
      'image',
      'location',
      'contacts',
      'order',
      'edit',
      'system',
      'new',
    );

    assert(
      property(types, jsonValue(), (type, content) => {
        const [event] = parseItems({ messages: [buildMessageItem({ type, [type]: content })] });

        expect(event?.type).toBe('message');
        expect(event).not.toMatchObject({ body: '', content: null, media: null });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('status', () => {
  const callbackData = formatCallbackData({ id: 'message-1', attemptNumber: 2 });

  it.each([
    [{ status: 'played' }, { status: 'read' }],
    [{ status: 'failed', errors: [{ code: 131047 }] }, { errorCode: 131047 }],
    [
      { biz_opaque_callback_data: callbackData },
      { attempt: { messageId: 'message-1', attemptNumber: 2 } },
    ],
    [{ biz_opaque_callback_data: 'campaign:7' }, { attempt: null }],
    [{ status: 'warning' }, { type: 'unusable' }],
  ])('with %j has %j', (fields, expectedFields) => {
    const statuses = [{ id: 'wamid.1', status: 'sent', ...fields }];

    expect(parseItems({ statuses })).toMatchObject([expectedFields]);
  });
});

describe('body', () => {
  it('attributes each of 1,000 changes to its own number', () => {
    const phoneNumberIds = Array.from({ length: 1000 }, (_, index) => String(index));

    const events = parseChanges(
      ...phoneNumberIds.map((id) => buildChange({ messages: [buildTextItem('Hi')] }, id)),
    );

    expect(events).toMatchObject(phoneNumberIds.map((phoneNumberId) => ({ phoneNumberId })));
  });

  it('keeps the items beside malformed ones', () => {
    const events = parseItems({ messages: [null, { id: 'wamid.1' }, buildTextItem('Hi')] });

    expect(events.at(-1)).toMatchObject({ type: 'message', body: 'Hi' });
  });

  it('of any other shape is one unusable event', () => {
    assert(
      property(json(), (body) => {
        expect(parseWebhook(body, RECEIVED_AT)).toMatchObject([{ type: 'unusable' }]);
      }),
      {
        ...PROPERTY_OPTIONS,
        examples: [['not JSON'], ['{"entry":[{"changes":[{"field":"calls"}]}]}']],
      },
    );
  });
});
