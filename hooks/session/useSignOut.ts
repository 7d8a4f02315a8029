import { useTranslation } from 'react-i18next';

import { countOutboxItems } from '@/services/cache/outbox';
import { signOut } from '@/services/session/signOut';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showErrorToast } from '@/stores/toastStore';

import { useServices } from '../useServices';

/** Returns a function that signs out after a confirmation, which names any unsent messages. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const services = useServices();

  async function confirmSignOut(): Promise<void> {
    const count = await services.cache.read(countOutboxItems);
    requestConfirmation({
      title: t('common.signOut.title'),
      message: count > 0 ? t('common.signOut.unsent', { count }) : t('common.signOut.message'),
      confirmLabel: t('common.signOut.action'),
      isDestructive: count > 0,
      onConfirm: () => void signOut(services).catch(showErrorToast),
    });
  }

  return () => void confirmSignOut().catch(showErrorToast);
}
