import { useTranslation } from 'react-i18next';

import {
  completeWhatsappConnectionSchema,
  connectWhatsappChannelContract,
  whatsappConnectionSchema,
  type WhatsappConnection,
} from '@/domain/callables/whatsappChannel';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { Channel } from '@/domain/models/channel';
import { getErrorText } from '@/lib/i18n';
import { showToast } from '@/stores/toastStore';

import { useFormMutation, type FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

const EMPTY_CONNECTION = { accountId: '', phoneNumberId: '', accessToken: '', appSecret: '' };

const FIELD_BY_ERROR_CODE = new Map<ErrorCode, keyof WhatsappConnection>([
  ['whatsapp_account_not_found', 'accountId'],
  ['whatsapp_number_not_found', 'phoneNumberId'],
  ['whatsapp_token_refused', 'accessToken'],
  ['whatsapp_token_lacks_permission', 'accessToken'],
  ['whatsapp_app_secret_refused', 'appSecret'],
]);

interface CredentialsFormState extends FormMutation<WhatsappConnection> {
  hasStoredSecrets: boolean;
  allowLeaving: () => void;
}

/** A refusal of one value is shown beneath its field, and any other as `error`. */
export function useCredentialsForm(
  channel: Channel | null,
  onSaved?: () => void,
): CredentialsFormState {
  const { t } = useTranslation();
  const { functions } = useServices();
  const hasStoredSecrets = channel !== null && channel.state !== 'not_connected';
  const mutation: FormMutation<WhatsappConnection> = useFormMutation({
    schema: hasStoredSecrets ? whatsappConnectionSchema : completeWhatsappConnectionSchema,
    defaultValues: { ...EMPTY_CONNECTION, ...channel?.whatsappSettings },
    submitValues: (connection) => functions.call(connectWhatsappChannelContract, connection),
    onSuccess: handleSaved,
    onError: showFieldError,
  });
  const { allowLeaving } = useUnsavedChangesGuard(mutation.form.formState.isDirty);

  function handleSaved(): void {
    showToast({ message: t('whatsappSetup.saved') });
    allowLeaving();
    onSaved?.();
  }

  function showFieldError(refusal: Error): void {
    const fieldName = FIELD_BY_ERROR_CODE.get(getErrorCode(refusal));
    if (fieldName !== undefined) {
      const fieldError = { type: 'server', message: getErrorText(refusal) };
      mutation.form.setError(fieldName, fieldError, { shouldFocus: true });
    }
  }

  const error = FIELD_BY_ERROR_CODE.has(getErrorCode(mutation.error)) ? null : mutation.error;
  return { ...mutation, error, hasStoredSecrets, allowLeaving };
}
