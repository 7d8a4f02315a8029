import { connectPhoneContract } from '@/domain/callables/calls';
import { AppError } from '@/domain/errors';
import { parseTypedPhone } from '@/domain/rules/addresses';

import { savePhoneChannel } from './phoneNumbers';
import { requireAdmin } from '../../core/authorization';
import { defineCallable } from '../../core/defineCallable';

export const connectPhone = defineCallable({
  contract: connectPhoneContract,
  authorize: requireAdmin,
  handle: async ({ workspace }, request) => {
    const number = parseTypedPhone(request.number, workspace.defaultCountry);
    if (number === null) {
      throw new AppError('invalid_phone', 'Parameter number does not parse to E.164');
    }
    await savePhoneChannel(workspace.id, number);
    return {};
  },
});
