import { MAX_FONT_SCALE, TEXT_STYLES } from '@/lib/tokens';

/** The DOM does not carry `maxFontSizeMultiplier`, so these selectors repeat the app's limits. */
const FONT_SCALES = {
  '*': MAX_FONT_SCALE,
  '[role="tablist"] > [role="tab"] > *': 1.15,
  '[aria-hidden="true"] > *': 1,
};

/** A browser has no system text size. This style sheet overrides the inline text styles instead. */
export const LARGE_TEXT_CSS = Object.entries(FONT_SCALES)
  .flatMap(([selector, scale]) =>
    Object.values(TEXT_STYLES).flatMap(({ fontSize, lineHeight }) =>
      Object.entries({ 'font-size': fontSize, 'line-height': lineHeight }).map(
        ([property, size]) =>
          `${selector}[style*="Poppins"][style*="${property}: ${size}px"] { ${property}: ${size * scale}px !important; }`,
      ),
    ),
  )
  .join('\n');
