import { AVATAR_COLORS, DARK_COLORS, LIGHT_COLORS, TONES } from '@/lib/tokens';

const MIN_CONTRAST = 4.5;

function parseChannels(color: string) {
  return color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
}

/** WCAG relative luminance. A translucent `color` is blended over `backdrop`. */
function getLuminance(color: string, backdrop = color) {
  const [red, green, blue, alpha = 1] = parseChannels(color);
  const [linearRed, linearGreen, linearBlue] = [red, green, blue]
    .map((value, index) => value * alpha + parseChannels(backdrop)[index] * (1 - alpha))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * linearRed + 0.7152 * linearGreen + 0.0722 * linearBlue;
}

function getContrast(foreground: string, background: string, backdrop?: string) {
  const luminances = [getLuminance(foreground), getLuminance(background, backdrop)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ...['text', 'muted', 'accent', 'error', 'warning', 'email'].flatMap((foreground) =>
    ['surface', 'canvas', 'accent-tint', 'warning-tint'].map((background) => [
      foreground,
      background,
    ]),
  ),
  ['on-panel', 'panel'],
  ['on-panel-muted', 'panel'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(COLOR_PAIRS)('keeps %s readable on %s', (foreground, background) => {
    expect(
      getContrast(colors[foreground], colors[background], colors.panel),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

it.each(AVATAR_COLORS)('keeps initials readable on $background', ({ foreground, background }) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
