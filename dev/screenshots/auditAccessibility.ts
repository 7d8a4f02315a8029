import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Links inside a text and the platform's own switch are exempt from the target size. */
const CONTROL_SELECTOR =
  'button, textarea, input:not([role="switch"]), div:is([role="button"], [role="tab"], [role="radio"], [role="switch"], [role="slider"], [role="link"])';

function parseColor(cssColor: string): number[] {
  return (cssColor.match(/[\d.]+/g) ?? []).map(Number);
}

/** `cssColors` runs from the top layer to the bottom one. */
function getLuminance(cssColors: string[]): number {
  const layers = cssColors.map(parseColor);
  return LUMINANCE_WEIGHTS.reduce((luminance, weight, index) => {
    const value = layers.reduceRight((backdrop, layer) => {
      const alpha = layer[3] ?? 1;
      return ((layer[index] ?? 0) / 255) * alpha + backdrop * (1 - alpha);
    }, 1);
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearValue;
  }, 0);
}

async function listControlViolations(page: Page): Promise<string[]> {
  const controls = await page.evaluate(
    (selector) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
        .map((element) => ({
          label: element.ariaLabel ?? element.innerText,
          width: element.offsetWidth,
          height: element.offsetHeight,
        })),
    CONTROL_SELECTOR,
  );
  return controls.flatMap(({ label, width, height }) => {
    if (!/[\p{L}\p{N}]/u.test(label)) {
      return `Control of ${width}x${height} has no label`;
    }
    return Math.min(width, height) < MIN_TARGET_SIZE
      ? `Control "${label}" is ${width}x${height}, below ${MIN_TARGET_SIZE}`
      : [];
  });
}

async function listContrastViolations(page: Page): Promise<string[]> {
  const texts = await page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('div[dir], h1')]
      .filter((element) => element.checkVisibility() && /[\p{L}\p{N}]/u.test(element.innerText))
      .map((element) => {
        const backgrounds = [];
        for (let node: Element | null = element; node !== null; node = node.parentElement) {
          backgrounds.push(getComputedStyle(node).backgroundColor);
        }
        return { text: element.innerText, color: getComputedStyle(element).color, backgrounds };
      }),
  );
  return texts.flatMap(({ text, color, backgrounds }) => {
    const luminances = [getLuminance([color, ...backgrounds]), getLuminance(backgrounds)];
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    return ratio < MIN_CONTRAST_RATIO
      ? `Text "${text}" has a contrast of ${ratio.toFixed(2)}, below ${MIN_CONTRAST_RATIO}`
      : [];
  });
}

/** Lists the unlabelled controls, small touch targets and low-contrast texts of the page. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  return (await Promise.all([listControlViolations(page), listContrastViolations(page)])).flat();
}
