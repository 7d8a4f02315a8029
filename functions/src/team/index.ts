export { changeAgentRole } from './changeAgentRole';
export { expireInvites } from './expireInvites';
export { inviteAgent, resendInvite, revokeInvite } from './inviteCallables';
export { removeAgent } from './removeAgent';
