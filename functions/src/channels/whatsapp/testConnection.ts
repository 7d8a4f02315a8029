import type { WhatsappConnection } from '@/domain/callables/whatsappChannel';
import { AppError } from '@/domain/errors';
import { normalizeProviderNumber } from '@/domain/rules/addresses';

import { fetchMissingPermissions, fetchNumberHealth, fetchPhoneNumber } from './graph/accountApi';
import { translateRefusal } from './graph/translateRefusal';

async function assertPermissionsGranted(connection: WhatsappConnection): Promise<void> {
  const missingPermissions = await translateRefusal(
    'whatsapp_app_secret_refused',
    fetchMissingPermissions(connection),
  );
  if (missingPermissions.length > 0) {
    const permissions = missingPermissions.join(', ');
    throw new AppError('whatsapp_token_lacks_permission', `accessToken lacks ${permissions}`, {
      permissions,
    });
  }
}

async function assertNumberCanSend(connection: WhatsappConnection): Promise<void> {
  const { phoneNumberId } = connection;
  const health = await translateRefusal('whatsapp_number_not_found', fetchNumberHealth(connection));
  if (!health.isRegistered) {
    throw new AppError('whatsapp_number_inactive', `Number ${phoneNumberId} is not CONNECTED`);
  }
  if (health.isBlocked) {
    throw new AppError('whatsapp_sending_blocked', `Number ${phoneNumberId} is BLOCKED`);
  }
}

/** Returns the connection's number in E.164 form, or throws an `AppError` that names what failed. */
export async function testConnection(connection: WhatsappConnection): Promise<string> {
  await assertPermissionsGranted(connection);
  const number = await translateRefusal('whatsapp_account_not_found', fetchPhoneNumber(connection));
  if (number === null) {
    throw new AppError(
      'whatsapp_number_not_found',
      `Account ${connection.accountId} does not list number ${connection.phoneNumberId}`,
    );
  }
  await assertNumberCanSend(connection);
  return normalizeProviderNumber(number);
}
