import { useMemo } from 'react';

import { useAgents } from './useAgents';

/** Display names by agent id. */
export function useAgentNames(): Map<string | null, string> {
  const { data: agents } = useAgents();
  return useMemo(() => new Map(agents?.map(({ id, displayName }) => [id, displayName])), [agents]);
}
