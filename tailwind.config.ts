import path from 'node:path';

import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './lib/tokens';

function toCssVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]),
  );
}

const config: Config = {
  content: ['app', 'components'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  presets: [nativewindPreset],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(LIGHT_COLORS).map((name) => [name, `var(--color-${name})`]),
      ),
    },
    extend: {
      borderRadius: { field: '12px', card: '16px', bubble: '20px', tail: '6px', panel: '28px' },
      maxWidth: { readable: '560px' },
      minHeight: { touch: '44px', field: '52px', row: '76px' },
      minWidth: { touch: '44px' },
    },
  },
  plugins: [
    plugin((api) =>
      api.addBase({
        ':root': toCssVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(DARK_COLORS) },
      }),
    ),
  ],
};

export default config;
