import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/stores/toastStore';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const copyMutation = useMutation({
    mutationFn: (text: string) => setStringAsync(text),
    onSuccess() {
      playHaptic('selection');
      showToast({ message: t('common.copied') });
    },
  });
  return copyMutation.mutate;
}
