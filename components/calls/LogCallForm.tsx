import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { directionSchema } from '@/domain/models/common';
import type { Contact } from '@/domain/models/contact';
import { CALL_DAYS, useLogCallForm } from '@/hooks/calls/useLogCallForm';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsOnline } from '@/hooks/useIsOnline';

import { FormChoiceField } from './FormChoiceField';
import { ContactPanel } from '../contacts/ContactPanel';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { FormTextField } from '../ui/FormTextField';
import { OfflineNotice } from '../ui/OfflineNotice';
import { ScrollContent } from '../ui/ScrollContent';

export function LogCallForm({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const columnClassName = isNarrow ? 'w-full' : 'flex-1';
  const isOnline = useIsOnline();
  const { form, submit, isPending, error } = useLogCallForm(contact.id);

  return (
    <ScrollContent>
      <ContactPanel contact={contact} />
      <FormChoiceField
        control={form.control}
        name="direction"
        label={t('calls.logCall.directionLabel')}
        options={directionSchema.options.map((value) => ({
          value,
          label: t(`calls.logCall.direction.${value}`),
        }))}
      />
      <FormChoiceField
        control={form.control}
        name="day"
        label={t('calls.logCall.dayLabel')}
        options={CALL_DAYS.map((value) => ({ value, label: t(`common.${value}`) }))}
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <View className={columnClassName}>
          <FormTextField
            control={form.control}
            name="time"
            label={t('calls.logCall.time')}
            keyboardType="numbers-and-punctuation"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('duration')}
          />
        </View>
        <View className={columnClassName}>
          <FormTextField
            control={form.control}
            name="duration"
            label={t('calls.logCall.duration')}
            placeholder={t('calls.logCall.optional')}
            inputMode="decimal"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('summary')}
          />
        </View>
      </View>
      <FormTextField
        control={form.control}
        name="summary"
        label={t('calls.summary.label')}
        placeholder={t('calls.summary.placeholder')}
        multiline
      />
      <OfflineNotice />
      <ErrorBanner error={error} onRetry={submit} />
      <Button
        label={t('calls.logCall.save')}
        isLoading={isPending}
        disabled={!isOnline}
        onPress={submit}
      />
    </ScrollContent>
  );
}
