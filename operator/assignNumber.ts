import { z } from 'zod';

import { parseTypedPhone } from '@/domain/rules/addresses';
import { assignNumber, releaseNumber } from '@/functions/src/channels/phone/phoneNumbers';

import { requireWorkspace, workspaceOptionSchema } from './requireWorkspace';
import { runCommand } from './runCommand';

const NO_WORKSPACE = 'none';
const NUMBER_MESSAGE = 'Expected an international number, such as +49301234567';

runCommand({
  usage: `npm run operator:assign-number -- --number <+49…> --workspace <id, admin e-mail, or "${NO_WORKSPACE}" to release the number>`,
  optionsSchema: z.object({
    number: z
      .string(NUMBER_MESSAGE)
      .includes('+', { error: NUMBER_MESSAGE })
      // The country has no effect on an international number.
      .transform((text) => parseTypedPhone(text, 'DE'))
      .pipe(z.string(NUMBER_MESSAGE)),
    workspace: workspaceOptionSchema,
  }),
  async execute({ number, workspace: workspaceOption }) {
    if (workspaceOption === NO_WORKSPACE) {
      await releaseNumber(number);
      return `${number} is released`;
    }
    const { id, name } = await requireWorkspace(workspaceOption);
    const isConnected = await assignNumber(id, number);
    const channelState = isConnected
      ? 'the phone channel is connected'
      : 'an admin still has to enter it in Channel Setup';
    return `${number} is assigned to ${JSON.stringify(name)} (${id}); ${channelState}`;
  },
});
