import { randomUUID } from 'node:crypto';

import type { SentMail } from './mailSimulatorClient';

const STATUS_CODES = { failed: '5.1.1', delayed: '4.4.1', delivered: '2.0.0', relayed: '2.0.0' };

type ReportKind = keyof typeof STATUS_CODES | 'read';

type ReportedMail = Pick<SentMail, 'messageId' | 'recipients' | 'source'>;

/** A delivery report (RFC 3464) or read report (RFC 8098) about `mail`. */
export function composeReport(mail: ReportedMail, kind: ReportKind): string {
  const [recipient] = mail.recipients;
  const reportType = kind === 'read' ? 'disposition-notification' : 'delivery-status';
  const recipientField = `Final-Recipient: rfc822; ${recipient}`;
  const fields =
    kind === 'read'
      ? [
          recipientField,
          `Original-Message-ID: ${mail.messageId}`,
          'Disposition: manual-action/MDN-sent-manually; displayed',
        ]
      : [
          'Reporting-MTA: dns; mx.customer.example',
          '',
          recipientField,
          `Action: ${kind}`,
          `Status: ${STATUS_CODES[kind]}`,
        ];
  return [
    `From: ${kind === 'read' ? recipient : 'MAILER-DAEMON@mx.customer.example'}`,
    'Subject: Mail report',
    `Message-ID: <${randomUUID()}@mx.customer.example>`,
    `Content-Type: multipart/report; report-type=${reportType}; boundary=report`,
    '',
    ...['--report', 'Content-Type: text/plain', '', 'This is a report about your mail.'],
    ...['--report', `Content-Type: message/${reportType}`, '', ...fields, ''],
    ...['--report', 'Content-Type: text/rfc822-headers', '', mail.source.split('\r\n\r\n')[0], ''],
    '--report--',
  ].join('\r\n');
}
