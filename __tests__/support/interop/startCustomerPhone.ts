import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';

import { expect } from '@playwright/test';

import { LOOPBACK_HOST } from '@/dev/backend/addresses';

import type { CallPorts } from './callPorts';
import { startDaemon } from './daemon';
import {
  CUSTOMER_TONE_HZ,
  detectTones,
  measureTrailingSilenceMs,
  PHONE_SAMPLE_RATE,
  writeToneFile,
} from './tones';
import { CUSTOMER_NUMBER } from '../customers';
import { waitUntil } from '../waitUntil';

const ANALYZED_SAMPLE_COUNT = 800;

/** The samples that the customer has heard so far, from -1 to 1. */
function readRecording(directory: string) {
  const fileName = readdirSync(directory).find((name) => name.endsWith('-dec.wav'));
  const bytes = fileName === undefined ? [] : readFileSync(path.join(directory, fileName));
  return Array.from(new Int16Array(Uint8Array.from(bytes).buffer), (sample) => sample / 2 ** 15);
}

function writeConfiguration(ports: CallPorts, directory: string) {
  const tonePath = path.join(directory, 'customer-tone.wav');
  writeToneFile(tonePath, CUSTOMER_TONE_HZ);
  const settings = [
    `sip_listen ${LOOPBACK_HOST}:${ports.trunkSip}`,
    `net_interface ${LOOPBACK_HOST}`,
    `rtp_ports ${ports.customerRtp.min}-${ports.customerRtp.max}`,
    `ctrl_tcp_listen ${LOOPBACK_HOST}:${ports.customerControl}`,
    `audio_source aufile,${tonePath}`,
    'audio_player aubridge,speaker',
    'audio_alert aubridge,alert',
    `audio_path ${directory}`,
    `snd_path ${directory}`,
    'module_path /usr/lib/baresip/modules',
    ...['g711', 'aufile', 'aubridge', 'sndfile'].map((name) => `module ${name}.so`),
    ...['account', 'menu', 'ctrl_tcp'].map((name) => `module_app ${name}.so`),
  ];
  writeFileSync(path.join(directory, 'config'), `${settings.join('\n')}\n`);
  writeFileSync(
    path.join(directory, 'accounts'),
    `<sip:${CUSTOMER_NUMBER}@${LOOPBACK_HOST}>;regint=0\n`,
  );
}

/** baresip in the place of the trunk and the customer behind it. It plays a tone and records what it hears. */
export async function startCustomerPhone(ports: CallPorts, directory: string) {
  writeConfiguration(ports, directory);
  const baresip = startDaemon(['baresip', '-4', '-f', directory]);
  const controlSocket = await baresip.waitForSocket(
    () => connect(ports.customerControl, LOOPBACK_HOST),
    'connect',
  );
  let controlOutput = '';
  controlSocket.on('data', (chunk) => (controlOutput += chunk));

  function sendCommand(command: string, params = '') {
    const json = JSON.stringify({ command, params });
    controlSocket.write(`${json.length}:${json},`);
  }

  return {
    dial: (number: string) =>
      sendCommand('dial', `sip:${number}@${LOOPBACK_HOST}:${ports.gatewaySip}`),
    answer: () => sendCommand('accept'),
    hold: () => sendCommand('hold'),
    resume: () => sendCommand('resume'),
    /** Answers 486 to a call that still rings. */
    hangUp: () => sendCommand('hangup'),
    waitForEvent: (type: 'CALL_INCOMING' | 'CALL_RINGING' | 'CALL_CLOSED') =>
      waitUntil(() => expect(controlOutput).toContain(`"type":"${type}"`)),

    listHeardTones: () =>
      detectTones(readRecording(directory).slice(-ANALYZED_SAMPLE_COUNT), PHONE_SAMPLE_RATE),
    measureSilenceMs: () => measureTrailingSilenceMs(readRecording(directory)),

    async stop() {
      controlSocket.destroy();
      await baresip.stop();
    },
  };
}

export type CustomerPhone = Awaited<ReturnType<typeof startCustomerPhone>>;
