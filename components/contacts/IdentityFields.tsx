import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_IDENTITY_COUNT } from '@/domain/callables/contacts';
import { channelTypeSchema, type ChannelType } from '@/domain/models/common';
import type { ContactFormApi } from '@/hooks/contacts/useContactForm';
import { buildIdentityRow } from '@/lib/contactForm';

import { IdentityField } from './IdentityField';
import { Chip } from '../ui/Chip';

interface IdentityFieldsProps {
  form: ContactFormApi;
  duplicateActions: ReactNode;
}

export function IdentityFields({ form, duplicateActions }: IdentityFieldsProps): ReactElement {
  const { t } = useTranslation();
  const {
    fields: rows,
    append,
    remove,
    update,
  } = useFieldArray({ control: form.control, name: 'identities' });

  function formatLabel(channel: ChannelType, rowIndex: number): string {
    const label = t(`contacts.form.address.${channel}`);
    const earlierRows = rows.slice(0, rowIndex).filter((row) => row.channel === channel);
    return earlierRows.length === 0 ? label : `${label} ${earlierRows.length + 1}`;
  }

  /** The last row of a channel is emptied and stays. */
  function removeRow(channel: ChannelType, rowIndex: number): void {
    if (rows.filter((row) => row.channel === channel).length > 1) {
      remove(rowIndex);
    } else {
      update(rowIndex, buildIdentityRow(channel));
      form.clearErrors(`identities.${rowIndex}`);
    }
  }

  function focusNextField(rowIndex: number): void {
    form.setFocus(rowIndex + 1 < rows.length ? `identities.${rowIndex + 1}.text` : 'company');
  }

  return (
    <>
      {rows.map((row, rowIndex) => (
        <IdentityField
          key={row.id}
          form={form}
          row={row}
          rowIndex={rowIndex}
          label={formatLabel(row.channel, rowIndex)}
          duplicateActions={duplicateActions}
          onRemove={() => removeRow(row.channel, rowIndex)}
          onSubmitEditing={() => focusNextField(rowIndex)}
        />
      ))}
      {rows.length < MAX_IDENTITY_COUNT && (
        <View className="-my-2 flex-row flex-wrap gap-x-2">
          {channelTypeSchema.options.map((channel) => (
            <Chip
              key={channel}
              icon={Plus}
              label={t(`common.channel.${channel}`)}
              accessibilityLabel={t(`contacts.form.addAddress.${channel}`)}
              onPress={() => append(buildIdentityRow(channel))}
            />
          ))}
        </View>
      )}
    </>
  );
}
