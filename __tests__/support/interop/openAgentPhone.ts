import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';

import { getPort, EMULATOR_HOST } from '@/dev/backend/addresses';
import type { SipCredential } from '@/domain/callables/calls';
import type { CallPortEvent } from '@/services/device/calls/callPort';

import { detectTones } from './tones';
import { waitUntil } from '../waitUntil';

/** The microphone needs a secure context, which any page on loopback is. */
const HOST_PAGE_URL = `http://${EMULATOR_HOST}:${getPort('firestore')}`;

let pageScript: string | undefined;

export async function openAgentPhone(page: Page, fetchCredential: () => Promise<SipCredential>) {
  const entryPoints = [path.join(__dirname, 'agentPage.ts')];
  pageScript ??= buildSync({ entryPoints, bundle: true, write: false }).outputFiles[0]?.text;
  const registerStatuses: number[] = [];
  let acknowledgementCount = 0;
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      acknowledgementCount += Number(String(payload).startsWith('ACK '));
      const status = /^SIP\/2\.0 (\d+).*CSeq: \d+ REGISTER/s.exec(String(payload))?.[1];
      if (status !== undefined) {
        registerStatuses.push(Number(status));
      }
    }),
  );
  await page.exposeFunction('fetchCredential', fetchCredential);
  await page.goto(HOST_PAGE_URL);
  await page.addScriptTag({ content: pageScript });

  return {
    page,
    dial: (number: string) => page.evaluate((value) => window.device.port.dial(value), number),
    answer: () => page.evaluate(() => window.device.port.answer()),
    hangUp: () => page.evaluate(() => window.device.port.hangUp()),
    setMuted: (isMuted: boolean) =>
      page.evaluate((value) => window.device.port.setMuted(value), isMuted),
    denyMicrophone: () => page.evaluate(() => (window.device.hasMicrophonePermission = false)),
    countOpenMicrophones: () => page.evaluate(() => window.device.openMicrophoneCount),

    /** The gateway's answer to the first REGISTER with a credential. The one before it is always challenged. */
    async waitForRegisterStatus() {
      await waitUntil(() => expect(registerStatuses.length).toBeGreaterThan(1));
      return registerStatuses[1];
    },

    /** Resolves with the next ACK, which completes a re-INVITE. */
    waitForAcknowledgement() {
      const previousCount = acknowledgementCount;
      return waitUntil(() => expect(acknowledgementCount).toBeGreaterThan(previousCount));
    },

    /** Returns the oldest event of one of `types` that has not been returned before. */
    waitForEvent(...types: CallPortEvent['type'][]) {
      return waitUntil(async () => {
        const events = await page.evaluate(() => window.device.events);
        const index = events.findIndex((event) => types.includes(event.type));
        expect(index, `No ${types} event in ${JSON.stringify(events)}`).not.toBe(-1);
        await page.evaluate((start) => window.device.events.splice(start, 1), index);
        return events[index];
      });
    },

    async listHeardTones() {
      const { samples, sampleRate } = await page.evaluate(() => window.device.readReceivedAudio());
      return detectTones(samples, sampleRate);
    },
  };
}

export type AgentPhone = Awaited<ReturnType<typeof openAgentPhone>>;
