import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { connectEmailChannelContract } from '@/domain/callables/channels';
import { getErrorCode } from '@/domain/errors';
import type { Channel } from '@/domain/models/channel';
import { getErrorText } from '@/lib/i18n';
import { showToast } from '@/stores/toastStore';

import {
  getDefaultValues,
  getEmailSetupSchema,
  type EmailForm,
  type EmailSetupValues,
} from './emailSetupForm';
import { useMember } from '../session/useMember';
import { useFormMutation } from '../useFormMutation';
import { useServices } from '../useServices';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

interface EmailSetup {
  form: EmailForm;
  hasStoredPassword: boolean;
  areServersExpanded: boolean;
  expandServers: () => void;
  submit: () => void;
  isPending: boolean;
  /** A failure that belongs to no single field. */
  error: Error | null;
  allowLeaving: () => void;
}

function isPasswordError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'mail_login_refused' || code === 'mail_password_required';
}

export function useEmailSetup(channel: Channel | undefined): EmailSetup {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { functions } = useServices();
  const { workspace } = useMember();
  const [areServersExpanded, setAreServersExpanded] = useState(false);
  const hasStoredPassword = channel !== undefined && channel.state !== 'not_connected';
  const { form, submit, isPending, error } = useFormMutation({
    schema: getEmailSetupSchema(hasStoredPassword),
    defaultValues: getDefaultValues(channel, workspace.name),
    submitValues: (values) => functions.call(connectEmailChannelContract, values),
    onSuccess: leaveScreen,
    onError: showPasswordError,
    onInvalid: revealInvalidFields,
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  function leaveScreen(): void {
    showToast({ message: t('channels.emailSetup.connected') });
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function showPasswordError(refusal: Error): void {
    if (isPasswordError(refusal)) {
      const fieldError = { type: 'server', message: getErrorText(refusal) };
      form.setError('password', fieldError, { shouldFocus: true });
    }
  }

  function revealInvalidFields({ username, imap, smtp }: FieldErrors<EmailSetupValues>): void {
    if (username ?? imap ?? smtp) {
      setAreServersExpanded(true);
    }
  }

  return {
    form,
    hasStoredPassword,
    areServersExpanded,
    expandServers: () => setAreServersExpanded(true),
    submit,
    isPending,
    error: isPasswordError(error) ? null : error,
    allowLeaving,
  };
}
