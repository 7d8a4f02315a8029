import path from 'node:path';

import { expect, type Browser } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { auditAccessibility } from './auditAccessibility';
import type { Device, Variant } from './devices';
import { LARGE_TEXT_CSS } from './largeText';
import type { Scene, SceneSequence } from './scene';
import { APP_URL, ROOT_DIRECTORY } from '../backend/addresses';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const BROWSER_LOCALES = { en: 'en-GB', de: 'de-DE' };
const STEP_TIMEOUT_MS = 45_000;
const PAGE_LOAD_TIMEOUT_MS = 180_000;
/** Libraries report the pages' reduced motion setting and the browser's lack of a native driver. */
const BROWSER_ANIMATION_WARNING =
  /Reduced motion setting is enabled|`useNativeDriver` is not supported/;

export interface CaptureJob {
  sequence: SceneSequence;
  device: Device;
  /** A scene without variants runs only because a later one continues from it. */
  scenes: (Scene & { variants: Variant[] })[];
}

/** Writes one screenshot and returns its accessibility violations. */
async function captureVariant(
  app: AppDriver,
  sceneName: string,
  variant: Variant,
): Promise<string[]> {
  const { page } = app;
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  const styleTag = variant.hasLargeText
    ? await page.addStyleTag({ content: LARGE_TEXT_CSS })
    : null;
  await app.waitForIdleDom();
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${sceneName}.${variant.name}.png`) });
  const violations = await auditAccessibility(page);
  await styleTag?.evaluate((element) => element.parentNode?.removeChild(element));
  return violations;
}

/** Runs the scenes of `job` on a new page, and returns the failures. */
export async function captureSequence(browser: Browser, job: CaptureJob): Promise<string[]> {
  const { sequence, device } = job;
  const page = await browser.newPage({
    baseURL: APP_URL,
    viewport: device.viewport,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    locale: BROWSER_LOCALES[device.locale],
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
  });
  const app = new AppDriver(page, device);
  const failures = new Set<string>();
  let sceneName = sequence.name;

  function addFailure(message: string): void {
    failures.add(`${sceneName} at width ${device.viewport.width}: ${message}`);
  }

  function handleWarning(message: string): void {
    if (!BROWSER_ANIMATION_WARNING.test(message) && !sequence.expectedWarning?.test(message)) {
      addFailure(message);
    }
  }

  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(PAGE_LOAD_TIMEOUT_MS);
  page.on('pageerror', (error) => handleWarning(error.message));
  page.on('console', (message) => {
    if (message.type() === 'warning' || message.type() === 'error') {
      handleWarning(message.text());
    }
  });

  try {
    await page.addInitScript({ path: path.join(__dirname, 'trackWorkerRequests.js') });
    await page.goto('/');
    for (const scene of job.scenes) {
      sceneName = scene.name;
      await scene.runSteps(app);
      await app.waitForIdleDom();
      await expect(page.getByRole('progressbar').first()).toBeVisible({
        visible: scene.isLoading ?? false,
        timeout: STEP_TIMEOUT_MS,
      });
      for (const variant of scene.variants) {
        (await captureVariant(app, sceneName, variant)).forEach(addFailure);
      }
    }
  } catch (error) {
    addFailure(String(error));
    const fileName = `${sceneName}.${device.viewport.width}.png`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'failures', fileName) });
  }
  await page.close();
  return [...failures];
}
