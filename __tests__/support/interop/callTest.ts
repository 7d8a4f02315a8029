import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { CACHE_DIRECTORY, LOOPBACK_HOST } from '@/dev/backend/addresses';
import { getChromiumLaunchOptions } from '@/dev/chromium';
import type { SipCredential } from '@/domain/callables/calls';
import type { Agent } from '@/domain/models/agent';
import { issueSipCredential } from '@/functions/src/channels/phone/issueSipCredential';

import { getCallPorts, type CallPorts } from './callPorts';
import { openAgentPhone, type AgentPhone } from './openAgentPhone';
import { startCustomerPhone, type CustomerPhone } from './startCustomerPhone';
import { startGateway } from './startGateway';
import { startScriptedTrunk, type ScriptedTrunk } from './startScriptedTrunk';
import { AGENT_TONE_HZ, writeToneFile } from './tones';
import { callFunction } from '../backend/callables';
import { createPhoneWorkspace, listCallLogs, type PhoneWorkspace } from '../backend/calls';

type Gateway = Awaited<ReturnType<typeof startGateway>>;
type CredentialEditor = (credential: SipCredential) => SipCredential;

interface CallFixtures {
  ports: CallPorts;
  workspace: PhoneWorkspace;
  /** Gateways of one test share their state directory, as a restarted one does. */
  startGateway: (settings?: object) => Promise<Gateway>;
  customer: CustomerPhone;
  trunk: ScriptedTrunk;
  openApp: (agent: Agent, editCredential?: CredentialEditor) => Promise<AgentPhone>;
}

export const test = baseTest.extend<CallFixtures>({
  // The gateway's certificate is self-signed.
  ignoreHTTPSErrors: true,

  launchOptions: [
    async ({ launchOptions }, provide, { parallelIndex }) => {
      const tonePath = path.join(CACHE_DIRECTORY, `agent-tone-${parallelIndex}.wav`);
      writeToneFile(tonePath, AGENT_TONE_HZ);
      const mediaOptions = getChromiumLaunchOptions([
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${tonePath}`,
        '--allow-loopback-in-peer-connection',
        '--autoplay-policy=no-user-gesture-required',
      ]);
      await provide({ ...launchOptions, ...mediaOptions });
    },
    { scope: 'worker' },
  ],

  ports: getCallPorts(Number(process.env.TEST_PARALLEL_INDEX)),

  // Playwright requires a destructuring pattern as the first parameter.
  workspace: async ({ ports: _ports }, provide) => provide(await createPhoneWorkspace()),

  startGateway: async ({ ports }, provide, testInfo) => {
    const gateways: Gateway[] = [];
    await provide(async (settings = {}) => {
      const gateway = await startGateway(ports, testInfo.outputPath('gateway'), settings);
      gateways.push(gateway);
      return gateway;
    });
    for (const gateway of gateways) {
      await gateway.stop();
      if (testInfo.status !== 'passed') {
        console.error(gateway.getOutput());
      }
    }
  },

  customer: async ({ ports }, provide) => {
    const directory = mkdtempSync(path.join(tmpdir(), 'baresip-'));
    const customer = await startCustomerPhone(ports, directory);
    await provide(customer);
    await customer.stop();
    rmSync(directory, { recursive: true });
  },

  trunk: async ({ ports }, provide) => {
    const trunk = await startScriptedTrunk(ports);
    await provide(trunk);
    trunk.stop();
  },

  openApp: async ({ context, ports }, provide) => {
    const websocketUrl = `wss://${LOOPBACK_HOST}:${ports.gatewayWebsocket}`;
    await provide(async (agent, editCredential = (credential) => credential) =>
      openAgentPhone(await context.newPage(), async () => ({
        ...editCredential(await callFunction(issueSipCredential, agent, {})),
        websocketUrl,
      })),
    );
  },
});

export function expectCallLogs(workspace: PhoneWorkspace, expectedLogs: Record<string, unknown>[]) {
  return expect.poll(() => listCallLogs(workspace)).toMatchObject(expectedLogs);
}
