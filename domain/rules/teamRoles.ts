import type { Agent } from '../models/agent';

export function isActiveAdmin(agent: Agent): boolean {
  return agent.active && agent.role === 'admin';
}

/** The last admin can be neither removed nor demoted. */
export function isLastAdmin(agent: Agent, team: Agent[]): boolean {
  return (
    isActiveAdmin(agent) && !team.some((member) => member.id !== agent.id && isActiveAdmin(member))
  );
}
