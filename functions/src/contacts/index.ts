export { deleteContact } from './deleteContact';
export { mergeContacts } from './mergeContacts';
export { purgeDeletedContacts } from './purgeDeletedContacts';
export { saveContact } from './saveContact';
