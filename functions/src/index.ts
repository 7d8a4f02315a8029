import './core/globalOptions';

export * from './accounts';
export * from './attachments';
export * from './channels';
export * from './channels/email';
export * from './channels/phone';
export * from './channels/whatsapp';
export * from './contacts';
export * from './conversations';
export * from './messages';
export * from './push';
export * from './team';
export * from './templates';
