import { useTranslation } from 'react-i18next';

import { deleteTemplateContract } from '@/domain/callables/templates';
import type { Template } from '@/domain/models/template';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';

import { useCallable } from '../useCallable';

interface TemplateDeletion {
  confirmDeletion: (template: Template) => void;
  isPending: boolean;
}

export function useDeleteTemplate(onDeleted: () => void): TemplateDeletion {
  const { t } = useTranslation();
  const { mutate, isPending } = useCallable(deleteTemplateContract, {
    onSuccess() {
      showToast({ message: t('templates.deletion.done') });
      onDeleted();
    },
  });

  function confirmDeletion({ id, name, providerTemplateId }: Template): void {
    const scope = providerTemplateId === null ? 'workspace' : 'account';
    requestConfirmation({
      title: t('templates.deletion.title', { name }),
      message: t(`templates.deletion.message.${scope}`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => mutate({ templateId: id }),
    });
  }

  return { confirmDeletion, isPending };
}
