export { deleteTemplate } from './deleteTemplate';
export { pollWhatsappTemplates } from './pollWhatsappTemplates';
export { saveTemplate } from './saveTemplate';
