import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';

import { addYears } from 'date-fns/addYears';
import { generate } from 'selfsigned';

import { CACHE_DIRECTORY, LOOPBACK_HOST } from './addresses';
import { TLS_CERTIFICATE_PATH, TLS_KEY_PATH } from './environment';

const IP_ADDRESS_NAME_TYPE = 7;

export interface TlsCredentials {
  key: Buffer;
  cert: Buffer;
}

export async function generateTlsCredentials(): Promise<TlsCredentials> {
  const keyPair = await generate([{ name: 'commonName', value: LOOPBACK_HOST }], {
    algorithm: 'sha256',
    notAfterDate: addYears(new Date(), 10),
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_HOST }] },
    ],
  });
  return { key: Buffer.from(keyPair.private), cert: Buffer.from(keyPair.cert) };
}

/** Creates the self-signed certificate of the loopback servers, once per checkout. */
export async function ensureTlsCertificate(): Promise<void> {
  if (existsSync(TLS_CERTIFICATE_PATH)) {
    return;
  }
  const { key, cert } = await generateTlsCredentials();
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(TLS_KEY_PATH, key);
  await writeFile(TLS_CERTIFICATE_PATH, cert);
}

export async function readTlsCredentials(): Promise<TlsCredentials> {
  return { key: await readFile(TLS_KEY_PATH), cert: await readFile(TLS_CERTIFICATE_PATH) };
}
