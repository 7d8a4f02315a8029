import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAddress, isProviderUserId } from '@/domain/rules/addresses';
import type { ContactFormApi } from '@/hooks/contacts/useContactForm';
import { useMember } from '@/hooks/session/useMember';
import { parseIdentityRow, type IdentityRowValues } from '@/lib/contactForm';
import { getFieldErrorText } from '@/lib/i18n';

import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

interface IdentityFieldProps {
  form: ContactFormApi;
  row: IdentityRowValues;
  rowIndex: number;
  label: string;
  /** Shown while the server's refusal of this address stands. */
  duplicateActions: ReactNode;
  onRemove: () => void;
  onSubmitEditing: () => void;
}

export function IdentityField({
  form,
  row,
  rowIndex,
  label,
  duplicateActions,
  onRemove,
  onSubmitEditing,
}: IdentityFieldProps): ReactElement {
  const { t } = useTranslation();
  const { defaultCountry } = useMember().workspace;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control: form.control,
    name: `identities.${rowIndex}.text`,
    // An address also resolves the name's `name_or_address_required` error.
    rules: { deps: ['name'] },
  });
  const isDuplicate = error?.type === 'server';
  const isNumberHidden = isProviderUserId(row.storedAddress ?? '');

  /** Shows how the input was understood, above all in which country. */
  function formatInput(): void {
    const address = parseIdentityRow({ ...row, text: value }, defaultCountry);
    if (address !== null && !isNumberHidden && formatAddress(address) !== value) {
      form.setValue(`identities.${rowIndex}.text`, formatAddress(address), { shouldDirty: true });
    }
    onBlur();
  }

  return (
    <View>
      <TextField
        ref={ref}
        label={label}
        icon={row.channel}
        value={value}
        error={isDuplicate ? error.message : error && getFieldErrorText(error.message)}
        readOnly={isNumberHidden}
        placeholder={isNumberHidden ? t('common.hiddenNumber') : undefined}
        inputMode={row.channel === 'email' ? 'email' : 'tel'}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={onChange}
        onBlur={formatInput}
        onSubmitEditing={onSubmitEditing}
        trailing={
          (value !== '' || isNumberHidden) && (
            <IconButton
              variant="plain"
              icon={X}
              label={t('contacts.form.remove', { label })}
              onPress={onRemove}
            />
          )
        }
      />
      {isDuplicate && duplicateActions}
    </View>
  );
}
