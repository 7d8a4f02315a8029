import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  completeWhatsappConnectionSchema,
  connectWhatsappChannelContract,
  whatsappConnectionSchema,
  type WhatsappConnection,
} from '@/domain/callables/whatsappChannel';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { Channel } from '@/domain/models/channel';
import { playHaptic } from '@/lib/haptics';
import { getErrorText } from '@/lib/i18n';
import { showToast } from '@/stores/toastStore';

import { useCallable } from '../useCallable';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

const EMPTY_CONNECTION = { accountId: '', phoneNumberId: '', accessToken: '', appSecret: '' };

const FIELD_BY_ERROR_CODE = new Map<ErrorCode, keyof WhatsappConnection>([
  ['whatsapp_account_not_found', 'accountId'],
  ['whatsapp_number_not_found', 'phoneNumberId'],
  ['whatsapp_token_refused', 'accessToken'],
  ['whatsapp_token_lacks_permission', 'accessToken'],
  ['whatsapp_app_secret_refused', 'appSecret'],
]);

interface CredentialsFormState {
  form: UseFormReturn<WhatsappConnection>;
  hasStoredSecrets: boolean;
  submit: () => void;
  allowLeaving: () => void;
  isPending: boolean;
  /** A failure that concerns no single field. */
  error: Error | null;
}

export function useCredentialsForm(
  channel: Channel | null,
  onSaved?: () => void,
): CredentialsFormState {
  const { t } = useTranslation();
  const hasStoredSecrets = channel !== null && channel.state !== 'not_connected';
  const form = useForm({
    resolver: zodResolver(
      hasStoredSecrets ? whatsappConnectionSchema : completeWhatsappConnectionSchema,
    ),
    defaultValues: { ...EMPTY_CONNECTION, ...channel?.whatsappSettings },
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const { mutate, isPending, error } = useCallable(connectWhatsappChannelContract, {
    meta: { hasInlineError: true },
    onSuccess() {
      showToast({ message: t('whatsappSetup.saved') });
      allowLeaving();
      onSaved?.();
    },
    onError(refusal) {
      playHaptic('error');
      const fieldName = FIELD_BY_ERROR_CODE.get(getErrorCode(refusal));
      if (fieldName !== undefined) {
        const fieldError = { type: 'server', message: getErrorText(refusal) };
        form.setError(fieldName, fieldError, { shouldFocus: true });
      }
    },
  });

  return {
    form,
    hasStoredSecrets,
    submit: () => void form.handleSubmit((connection) => mutate(connection))(),
    allowLeaving,
    isPending,
    error: FIELD_BY_ERROR_CODE.has(getErrorCode(error)) ? null : error,
  };
}
