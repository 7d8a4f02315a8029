import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '@/hooks/session/useMember';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toastStore';

import { ListRow } from '../ui/ListRow';

export function ChangePasswordRow(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { email, locale } = useMember().agent;
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: () => auth.sendPasswordReset(email, locale),
    onSuccess: () => showToast({ message: t('settings.password.sent', { email }) }),
  });

  return (
    <ListRow
      icon={KeyRound}
      title={t('settings.password.change')}
      subtitle={t('signIn.reset.message')}
      disabled={!isOnline || isPending}
      onPress={mutate}
    />
  );
}
