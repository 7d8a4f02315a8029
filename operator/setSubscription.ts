import { z } from 'zod';

import { subscriptionSchema } from '@/domain/models/workspace';
import { isSubscriptionGateOpen } from '@/domain/rules/subscriptionGate';
import { getWorkspaces } from '@/functions/src/core/collections';
import { updateDocument } from '@/functions/src/core/documents';

import { requireWorkspace, workspaceOptionSchema } from './requireWorkspace';
import { runCommand } from './runCommand';

const statusSchema = subscriptionSchema.shape.subscriptionStatus;

/** The last millisecond of that day in the operator's time zone. */
const endDateSchema = z.iso
  .date('Expected a date in the form YYYY-MM-DD')
  .transform((date) => new Date(`${date}T23:59:59.999`).getTime());

runCommand({
  usage: `npm run operator:set-subscription -- --workspace <id or admin e-mail> --status <${statusSchema.options.join('|')}> --ends <YYYY-MM-DD>`,
  optionsSchema: z.object({
    workspace: workspaceOptionSchema,
    status: statusSchema,
    ends: endDateSchema,
  }),
  async execute(options) {
    const { id } = await requireWorkspace(options.workspace);
    const workspace = await updateDocument(getWorkspaces().doc(id), () => ({
      subscriptionStatus: options.status,
      subscriptionEndsAt: options.ends,
    }));
    const gateState = isSubscriptionGateOpen(workspace, Date.now()) ? 'open' : 'closed';
    const endTime = new Date(options.ends).toISOString();
    return `${JSON.stringify(workspace.name)} (${id}): ${options.status}, ends ${endTime}, gate ${gateState}`;
  },
});
