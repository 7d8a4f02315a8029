import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { deleteAccountContract } from '@/domain/callables/accounts';
import { getErrorCode } from '@/domain/errors';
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
    submitValues: (values): Promise<void> => deleteAccount(values).catch(handleRefusal),
  });

  async function deleteAccount({ password, ...request }: DeletionValues): Promise<void> {
    await services.auth.reauthenticate(password);
    await services.functions.call(deleteAccountContract, request);
    await signOut(services);
    showToast({ message: t('account.delete.done') });
  }

  function handleRefusal(error: unknown): void {
    switch (getErrorCode(error)) {
      case 'invalid_credentials':
        return deletion.form.setError('password', {
          type: 'server',
          message: t('account.delete.wrongPassword'),
        });
      case 'workspace_deletion_unconfirmed':
        return requestConfirmation({
          title: t('account.delete.workspaceTitle'),
          message: getErrorText(error),
          confirmLabel: t('account.delete.workspaceConfirm'),
          isDestructive: true,
          onConfirm() {
            deletion.form.setValue('isWorkspaceDeletionConfirmed', true);
            deletion.submit();
          },
        });
      default:
        throw error;
    }
  }

  return deletion;
}
