import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../ui/FormTextField';

interface DisplayNameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  onSubmitEditing?: () => void;
}

export function DisplayNameField<Values extends FieldValues>(
  fieldProps: DisplayNameFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      {...fieldProps}
      label={t('account.yourName')}
      hint={t('account.yourNameHint')}
      icon={UserRound}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
