import { addChannelSecret } from '@/functions/src/channels/channelSecrets';
import { firestore } from '@/functions/src/core/firebaseAdmin';

afterEach(() => jest.restoreAllMocks());

it('names CHANNEL_SECRET_KEY when it has the wrong length', () => {
  jest.replaceProperty(process, 'env', { ...process.env, CHANNEL_SECRET_KEY: 'ab'.repeat(32) });

  expect(() => addChannelSecret(firestore.batch(), 'nordlicht', 'email', {})).toThrow(
    'CHANNEL_SECRET_KEY decodes to 48 bytes, expected 32',
  );
});
