import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';

/** The header button of every screen that lists contacts. */
export function AddContactButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="tinted"
      icon={UserRoundPlus}
      label={t('contacts.form.addTitle')}
      onPress={onPress}
    />
  );
}
