import type { Locale } from '@/domain/models/common';
import type { ViewportSize } from '@playwright/test';

/** An appearance that an open page can switch to without losing its state. */
export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  hasLargeText?: boolean;
}

export interface Device {
  viewport: ViewportSize;
  locale: Locale;
  variants: Variant[];
}

export const DEVICES: Device[] = [
  {
    viewport: { width: 390, height: 844 },
    locale: 'en',
    variants: [
      { name: 'light', colorScheme: 'light' },
      { name: 'dark', colorScheme: 'dark' },
      { name: 'large-text', colorScheme: 'light', hasLargeText: true },
    ],
  },
  {
    viewport: { width: 320, height: 640 },
    locale: 'de',
    variants: [{ name: 'german', colorScheme: 'light' }],
  },
  {
    viewport: { width: 1080, height: 810 },
    locale: 'en',
    variants: [{ name: 'tablet', colorScheme: 'light' }],
  },
];
