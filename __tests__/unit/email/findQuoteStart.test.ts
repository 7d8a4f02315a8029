import { findQuoteStart } from '@/functions/src/channels/email/parsing/findQuoteStart';

const QUOTE = 'Am 13.05.2026 um 09:05 schrieb Nordlicht:\n> Welche Farbe?\n> Welche Größe?';
const OUTLOOK_QUOTE = 'Von: Nordlicht\nGesendet: Montag\nAn: Mara\nBetreff: Farbe\n\nWelche Farbe?';

it.each([
  QUOTE,
  `${QUOTE}\n\n-- \nMara Test\nStudio Keller`,
  'On Mon, 4 May 2026 at 09:05, Nordlicht <\nhello@nordlicht.example> wrote:\n\n> Which colour?',
  'On Mon, 4 May 2026 at 09:05, Nordlicht <hello@nordlicht.example\n> wrote:\n\n> Which colour?',
  'Nordlicht <hello@nordlicht.example> schrieb am Mo., 4.\nMai 2026 um 09:05 Uhr:\n\n> Farbe?',
  '> Le 4 mai 2026 à 09:05, Nordlicht a écrit :\n>\n> Quelle couleur ?',
  '> Which colour?\n>> Blue or red',
  OUTLOOK_QUOTE,
  `-----Ursprüngliche Nachricht-----\n${OUTLOOK_QUOTE}`,
])('collapses the trailing quote %j', (quote) => {
  const newText = 'Am 3. Mai 2026 passt es mir.\n\n';

  expect(findQuoteStart(newText + quote, 'Re: Farbe')).toBe(newText.length);
});

it('leaves new text directly above the attribution visible', () => {
  const newText = 'Am 3. Mai 2026 passt es mir.\n';

  expect(findQuoteStart(newText + QUOTE, 'Re: Farbe')).toBe(newText.length);
});

it.each([
  ['answers between quotes', '> Farbe?\nBlau\n> Größe?\n40'],
  ['only quoted lines', '> Farbe?\n> Größe?'],
  ['only a quote with its attribution', QUOTE],
  ['a postscript after the greeting', 'Blau.\n\nViele Grüße\nMara\n\nPS: Größe 40'],
  ['a postscript after the quote', `Blau.\n\n${QUOTE}\n\nPS: Größe 40`],
  ['a postscript after a signature below the quote', `Blau.\n\n${QUOTE}\n-- \nMara\nP.S. Größe 40`],
  ['a forwarded mail', `Siehe unten\n\n---------- Forwarded message ---------\n${OUTLOOK_QUOTE}`],
  ['a quoted forwarded mail', 'See below\n\n> Begin forwarded message:\n>\n> Your parcel is late'],
  ['a contact form', 'From: Mara\nTo: Sales\nDate: today\nSubject: Size\n\nIs 40 in stock?'],
  ['a pasted error message', 'The checkout says:\n\n> Payment refused\n> Code 12'],
  [
    'an answer below a header and its quote',
    `Hallo\n\n${OUTLOOK_QUOTE.replace('Welche', '>')}\nBlau`,
  ],
])('collapses nothing in %s', (_kind, text) => {
  expect(findQuoteStart(text, 'Re: Farbe')).toBeNull();
});

it('collapses nothing when the subject marks a forwarded mail', () => {
  expect(findQuoteStart(`Siehe unten\n\n${OUTLOOK_QUOTE}`, 'WG: Farbe')).toBeNull();
});

it.each(['\n', ' ', '>\n', 'Von: x\n', 'On 2026 '])('handles 100,000 repetitions of %j', (unit) => {
  const newText = `Blau${unit.repeat(100_000)}40\n`;

  expect(findQuoteStart(newText + QUOTE, '')).toBe(newText.length);
});
