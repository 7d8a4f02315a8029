import path from 'node:path';

import express, { type ErrorRequestHandler } from 'express';
import { z } from 'zod';

import { emailField } from '@/domain/fields';
import { parseTypedPhone } from '@/domain/rules/addresses';

import { FUNCTIONS_URL } from '../backend/addresses';
import { startHttpServer } from '../backend/servers';
import { buildMailAccount } from '../seed/connectEmailChannel';
import { DEMO_SHOP } from '../seed/demo/demoScript';
import { createMailbox, deliverMail, listSentMails } from '../simulators/mail/mailSimulatorClient';
import { phoneSimulator } from '../simulators/phone/phoneSimulator';
import { customerActionSchema } from '../simulators/phone/simulatedCall';
import type { WhatsappAccount } from '../simulators/whatsapp/controlContracts';
import { whatsappSimulator } from '../simulators/whatsapp/whatsappSimulator';

const numberField = z
  .string()
  .transform((input) => parseTypedPhone(input, 'DE'))
  .pipe(z.string('not a phone number'));

const messageSchema = z.object({
  name: z.string(),
  text: z.string(),
  file: z.object({ fileName: z.string(), mimeType: z.string(), base64: z.string() }).optional(),
});

const whatsappSchema = messageSchema.extend({ number: numberField });
const emailSchema = messageSchema.extend({ email: emailField, subject: z.string() });
const callSchema = z.object({ number: numberField.nullable() });

async function sendWhatsapp(account: WhatsappAccount, body: unknown): Promise<void> {
  const { number, name, text, file } = whatsappSchema.parse(body);
  const isMedia = /^(image|video|audio)\//.test(file?.mimeType ?? '');
  await whatsappSimulator.sendAsCustomer(account, {
    from: number,
    profileName: name,
    text,
    file: file && { ...file, fileName: isMedia ? undefined : file.fileName },
  });
}

async function sendEmail(body: unknown): Promise<void> {
  const { email, name, subject, text, file } = emailSchema.parse(body);
  const attachments = file ? [{ ...file, bytes: Buffer.from(file.base64, 'base64') }] : [];
  await deliverMail(DEMO_SHOP.email, {
    from: `${JSON.stringify(name)} <${email}>`,
    subject,
    text,
    attachments,
  });
}

async function readActivity(account: WhatsappAccount): Promise<object> {
  const [chatMessages, mails, calls] = await Promise.all([
    whatsappSimulator.listSentMessages(account),
    listSentMails(DEMO_SHOP.email),
    phoneSimulator.listActiveCalls(DEMO_SHOP.number),
  ]);
  return {
    whatsapp: chatMessages.map(({ customerAddress, type, text }) => ({
      title: `To ${customerAddress} · ${type}`,
      text,
    })),
    email: mails.map(({ recipients, subject, text, attachments }) => ({
      title: `To ${recipients.join(', ')} · ${subject}`,
      text: [text, ...attachments.map(({ fileName }) => `[${fileName}]`)].join('\n'),
    })),
    calls,
  };
}

const reportInvalidInput: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) {
    response.status(400).type('text').send(z.prettifyError(error));
  } else {
    next(error);
  }
};

/** Serves the page from which a developer writes to and calls the demo shop as a customer. */
export async function startCustomerPage(account: WhatsappAccount): Promise<void> {
  const spareWhatsappAccount = await whatsappSimulator.registerAccount({
    autoApproveTemplates: true,
  });
  const spareMailbox = buildMailAccount(await createMailbox());
  const app = express().use(
    express.static(path.join(__dirname, 'public')),
    express.json({ limit: '80mb' }),
  );

  app.get('/activity', async (_request, response) => response.json(await readActivity(account)));
  app.get('/spare-accounts', (_request, response) => {
    const { phoneNumber, accountId, phoneNumberId, accessToken, appSecret } = spareWhatsappAccount;
    response.json({
      whatsapp: { phoneNumber, accountId, phoneNumberId, accessToken, appSecret },
      email: spareMailbox,
    });
  });
  app.post('/verify-webhook', async (request, response) => {
    const webhook = z
      .object({ callbackUrl: z.url().startsWith(FUNCTIONS_URL), verifyToken: z.string() })
      .parse(request.body);
    const { isVerified } = await whatsappSimulator.verifyWebhook(spareWhatsappAccount, webhook);
    response.sendStatus(isVerified ? 204 : 403);
  });
  app.post('/whatsapp', async (request, response) =>
    response.json(await sendWhatsapp(account, request.body)),
  );
  app.post('/email', async (request, response) => response.json(await sendEmail(request.body)));
  app.post('/calls', async (request, response) => {
    const { number } = callSchema.parse(request.body);
    response.json(
      await phoneSimulator.callShop({ shopNumber: DEMO_SHOP.number, customerNumber: number }),
    );
  });
  app.post('/calls/:callId/:action', async ({ params }, response) =>
    response.json(
      await phoneSimulator.actAsCustomer(params.callId, customerActionSchema.parse(params.action)),
    ),
  );
  app.use(reportInvalidInput);

  await startHttpServer('customerPage', app);
}
