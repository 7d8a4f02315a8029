import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/stores/confirmationStore';

/** Asks before the screen is left with unsaved input. Call `allowLeaving` once the input is saved. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    requestConfirmation({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.confirm'),
      cancelLabel: t('common.unsavedChanges.cancel'),
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
