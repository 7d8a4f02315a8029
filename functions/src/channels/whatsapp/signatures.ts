import { createHmac } from 'node:crypto';

export function signWithAppSecret(data: Buffer | string, appSecret: string): string {
  return createHmac('sha256', appSecret).update(data).digest('hex');
}
