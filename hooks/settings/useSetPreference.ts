import { useMutation } from '@tanstack/react-query';

import type { AgentProfile } from '@/domain/models/agent';
import { getAgentPath } from '@/domain/paths';
import { useSessionStore } from '@/stores/sessionStore';

import { applySession } from '../session/applySession';
import { useMember } from '../session/useMember';
import { useServices } from '../useServices';

/** Returns a setter for one of the agent's preferences. It shows at once and rolls back if refused. */
export function useSetPreference<Field extends keyof AgentProfile>(
  field: Field,
): (value: AgentProfile[Field]) => void {
  const { documents } = useServices();
  const { agent } = useMember();

  function showValue(value: AgentProfile[Field]): void {
    const { session } = useSessionStore.getState();
    if (session.status === 'member' && session.agent.id === agent.id) {
      applySession({ ...session, agent: { ...session.agent, [field]: value } });
    }
  }

  const { mutate } = useMutation({
    mutationFn: ({ value }: Record<'value' | 'previousValue', AgentProfile[Field]>) =>
      documents.updateDocument(getAgentPath(agent.id), { [field]: value }),
    onError: (_error, { previousValue }) => showValue(previousValue),
  });

  return (value) => {
    showValue(value);
    mutate({ value, previousValue: agent[field] });
  };
}
