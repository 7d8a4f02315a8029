export { acceptInvite } from './acceptInvite';
export { createWorkspace } from './createWorkspace';
export { deleteAccount } from './deleteAccount';
export { updateWorkspace } from './updateWorkspace';
