import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';

import { chromium } from '@playwright/test';
import pLimit from 'p-limit';

import { captureSequence, OUTPUT_DIRECTORY, type CaptureJob } from './captureSequence';
import { DEVICES, type Device } from './devices';
import type { SceneSequence } from './scene';
import { SEQUENCES } from './scenes';
import { getChromiumLaunchOptions } from '../chromium';

const MAX_PAGE_COUNT = 3;

function buildJob(sequence: SceneSequence, device: Device, patterns: RegExp[]): CaptureJob {
  const scenes = sequence.scenes.map((scene) => {
    const name = `${sequence.name}-${scene.name}`;
    const variants = device.variants.filter((variant) =>
      patterns.every((pattern) => pattern.test(`${name}.${variant.name}`)),
    );
    return { ...scene, name, variants };
  });
  const lastIndex = scenes.findLastIndex(({ variants }) => variants.length > 0);
  return { sequence, device, scenes: scenes.slice(0, lastIndex + 1) };
}

/** Writes the screenshots whose names match all `patterns`, and rejects if any scene failed. */
export async function captureGallery(patterns: RegExp[]): Promise<void> {
  const jobs = SEQUENCES.flatMap((sequence) =>
    DEVICES.map((device) => buildJob(sequence, device, patterns)),
  ).filter(({ scenes }) => scenes.length > 0);
  if (jobs.length === 0) {
    throw new Error(`No screenshot name matches ${patterns.join(' and ')}`);
  }
  if (patterns.length === 0) {
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  }

  const browser = await chromium.launch(getChromiumLaunchOptions());
  const limit = pLimit(Math.min(MAX_PAGE_COUNT, availableParallelism()));
  const results = await Promise.all(
    jobs.map(async (job) => {
      const failures = await limit(() => captureSequence(browser, job));
      const mark = failures.length === 0 ? '✓' : '✗';
      const summary = `${mark} ${job.sequence.name} at width ${job.device.viewport.width}`;
      console.log([summary, ...failures].join('\n    '));
      return failures;
    }),
  ).finally(() => browser.close());

  const failureCount = results.flat().length;
  if (failureCount > 0) {
    throw new Error(`The gallery has ${failureCount} failures`);
  }
  console.log(`The screenshots are in ${OUTPUT_DIRECTORY}`);
}
