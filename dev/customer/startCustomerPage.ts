import path from 'node:path';

import { emailField } from '@/domain/fields';
import { parseTypedPhone } from '@/domain/rules/addresses';
import express, { type ErrorRequestHandler, type Request } from 'express';
import { z } from 'zod';

import { assignSpareNumber, createSpareAccounts, type ShopAccounts } from './spareAccounts';
import { FUNCTIONS_URL } from '../backend/addresses';
import { startHttpServer } from '../backend/servers';
import { DEMO_SHOP } from '../seed/demo/demoScript';
import { deliverMail, listSentMails } from '../simulators/mail/mailSimulatorClient';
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
const shopNameSchema = z.enum(['demo', 'spare']).default('demo');
const callSchema = z.object({ number: numberField.nullable() });

async function sendWhatsapp(shop: ShopAccounts, body: unknown): Promise<void> {
  const { number, name, text, file } = whatsappSchema.parse(body);
  const isMedia = /^(image|video|audio)\//.test(file?.mimeType ?? '');
  await whatsappSimulator.sendAsCustomer(shop.whatsappAccount, {
    from: number,
    profileName: name,
    text,
    file: file && { ...file, fileName: isMedia ? undefined : file.fileName },
  });
}

async function sendEmail(shop: ShopAccounts, body: unknown): Promise<void> {
  const { email, name, subject, text, file } = emailSchema.parse(body);
  const attachments = file ? [{ ...file, bytes: Buffer.from(file.base64, 'base64') }] : [];
  await deliverMail(shop.email, {
    from: `${JSON.stringify(name)} <${email}>`,
    subject,
    text,
    attachments,
  });
}

async function readActivity(shop: ShopAccounts): Promise<object> {
  const [chatMessages, mails, calls] = await Promise.all([
    whatsappSimulator.listSentMessages(shop.whatsappAccount),
    listSentMails(shop.email),
    phoneSimulator.listActiveCalls(shop.number),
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

/** Serves the page from which a developer writes to and calls a shop as a customer. */
export async function startCustomerPage(demoAccount: WhatsappAccount): Promise<void> {
  const spareAccounts = await createSpareAccounts();
  const shops = { demo: { ...DEMO_SHOP, whatsappAccount: demoAccount }, spare: spareAccounts };
  const getShop = (request: Request): ShopAccounts =>
    shops[shopNameSchema.parse(request.query.shop)];
  const app = express().use(
    express.static(path.join(__dirname, 'public')),
    express.json({ limit: '80mb' }),
  );

  app.get('/activity', async (request, response) =>
    response.json(await readActivity(getShop(request))),
  );
  app.get('/spare-accounts', (_request, response) => response.json(spareAccounts.setupValues));
  app.post('/assign-number', async (_request, response) =>
    (await assignSpareNumber())
      ? response.sendStatus(204)
      : response.status(409).type('text').send('Enter the number in Channel Setup first.'),
  );
  app.post('/verify-webhook', async (request, response) => {
    const webhook = z
      .object({ callbackUrl: z.url().startsWith(FUNCTIONS_URL), verifyToken: z.string() })
      .parse(request.body);
    const { isVerified } = await whatsappSimulator.verifyWebhook(
      spareAccounts.whatsappAccount,
      webhook,
    );
    response.sendStatus(isVerified ? 204 : 403);
  });
  app.post('/whatsapp', async (request, response) =>
    response.json(await sendWhatsapp(getShop(request), request.body)),
  );
  app.post('/email', async (request, response) =>
    response.json(await sendEmail(getShop(request), request.body)),
  );
  app.post('/calls', async (request, response) => {
    const { number } = callSchema.parse(request.body);
    response.json(
      await phoneSimulator.callShop({
        shopNumber: getShop(request).number,
        customerNumber: number,
      }),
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
