import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { deleteAccountContract } from '@/domain/callables/accounts';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { getErrorText } from '@/lib/i18n';
import { signOut } from '@/services/session/signOut';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';

import { credentialsSchema } from '../signIn/useSignIn';
import { useFormMutation, type FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';

const deletionFormSchema = deleteAccountContract.requestSchema.extend({
  password: credentialsSchema.shape.password,
});

type DeletionValues = z.infer<typeof deletionFormSchema>;

/** The server decides whether the workspace goes too, since a closed gate hides the team from the app. */
export function useDeleteAccount(): FormMutation<DeletionValues> {
  const { t } = useTranslation();
  const services = useServices();
  const deletion = useFormMutation({
    schema: deletionFormSchema,
    defaultValues: { password: '', isWorkspaceDeletionConfirmed: false },
    async submitValues({ password, ...request }) {
      await services.auth.reauthenticate(password);
      await services.functions.call(deleteAccountContract, request);
      await signOut(services);
      showToast({ message: t('account.delete.done') });
    },
    onError: (error): void => errorHandlers[getErrorCode(error)]?.(error),
  });

  const errorHandlers: Partial<Record<ErrorCode, (error: Error) => void>> = {
    invalid_credentials: () =>
      deletion.form.setError('password', {
        type: 'server',
        message: t('account.delete.wrongPassword'),
      }),
    workspace_deletion_unconfirmed: (error) =>
      requestConfirmation({
        title: t('account.delete.workspaceTitle'),
        message: getErrorText(error),
        confirmLabel: t('account.delete.workspaceConfirm'),
        isDestructive: true,
        onConfirm() {
          deletion.form.setValue('isWorkspaceDeletionConfirmed', true);
          deletion.submit();
        },
      }),
  };

  const isErrorHandled = getErrorCode(deletion.error) in errorHandlers;
  return { ...deletion, error: isErrorHandled ? null : deletion.error };
}
