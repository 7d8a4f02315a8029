import type { Template } from '@/domain/models/template';

const EMAIL_FIELDS = { channel: 'email', approval: 'draft', providerTemplateName: null } as const;

export const DEMO_TEMPLATES: Partial<Template>[] = [
  {
    id: 'follow-up',
    name: 'Follow-up',
    providerTemplateName: 'follow_up',
    body: 'Hi {{first_name}}, we have an answer to your question. May we send it here?',
  },
  {
    name: 'Order shipped',
    providerTemplateName: 'order_shipped',
    body: 'Hi {{first_name}}, your order {{order_number}} has left our workshop and will be with you in two days.',
  },
  {
    name: 'Back in stock',
    providerTemplateName: 'back_in_stock',
    approval: 'pending',
    body: 'Hi {{first_name}}, the shoes that you asked about are back in stock. Shall we reserve a pair?',
  },
  {
    ...EMAIL_FIELDS,
    name: 'Return instructions',
    body: 'Hello {{first_name}},\n\nplease put the shoes back in their box and attach the return label. We refund you within three days of their arrival.\n\nYour Nordlicht team',
  },
  {
    ...EMAIL_FIELDS,
    name: 'Refund issued',
    body: 'Hello {{first_name}},\n\nwe have refunded {{amount}} for order {{order_number}}.\n\nYour Nordlicht team',
  },
];
