import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Check from 'lucide-react-native/icons/check';
import Merge from 'lucide-react-native/icons/merge';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContactForm, type ContactFormOptions } from '@/hooks/contacts/useContactForm';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ContactSheet } from './ContactSheet';
import { IdentityFields } from './IdentityFields';
import { MergePreview } from './MergePreview';
import { TagsField } from './TagsField';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ErrorBanner } from '../ui/ErrorBanner';
import { FormTextField } from '../ui/FormTextField';
import { IconButton } from '../ui/IconButton';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import type { TextInputProps } from '../ui/TextInput';

/** Autofill is off, because it would offer the agent's own data. */
const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'off',
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;

export function ContactForm(options: ContactFormOptions): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { form, submit, submitMerge, duplicate, isMergeOpen, setIsMergeOpen, isPending, error } =
    useContactForm(options);

  const duplicateActions = duplicate && (
    <View className="flex-row flex-wrap gap-x-2 pt-1">
      <Chip
        isSelected
        icon={UserRound}
        label={t('contacts.duplicate.open')}
        onPress={() => navigation.navigate('ContactDetail', { contactId: duplicate.ownerId })}
      />
      <Chip
        isSelected
        icon={Merge}
        label={t('contacts.duplicate.merge')}
        onPress={() => setIsMergeOpen(true)}
      />
    </View>
  );

  // The keyboard covers the Save button while one of the upper fields has the focus.
  const doneButton = (
    <IconButton
      variant="solid"
      icon={Check}
      label={t('common.done')}
      disabled={!isOnline || isPending}
      onPress={submit}
    />
  );

  return (
    <Screen
      title={t(options.isNew ? 'contacts.form.addTitle' : 'contacts.form.editTitle')}
      action={doneButton}
    >
      <ScrollContent>
        <OfflineNotice />
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={form.control}
          name="name"
          label={t('contacts.form.name')}
          icon={UserRound}
          onSubmitEditing={() => form.setFocus('identities.0.text')}
        />
        <IdentityFields form={form} duplicateActions={duplicateActions} />
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={form.control}
          name="company"
          label={t('contacts.form.company')}
          icon={Building}
          onSubmitEditing={() => form.setFocus('tags')}
        />
        <TagsField form={form} />
        <ErrorBanner error={error} onRetry={submit} />
        <Button
          label={t('common.save')}
          onPress={submit}
          isLoading={isPending}
          disabled={!isOnline}
        />
      </ScrollContent>
      {duplicate && (
        <ContactSheet
          title={t('contacts.merge.previewTitle')}
          contactId={isMergeOpen ? duplicate.ownerId : null}
          onClose={() => setIsMergeOpen(false)}
        >
          {(owner) => (
            <MergePreview
              contact={options.isNew ? owner : duplicate.editedContact}
              otherContact={options.isNew ? duplicate.editedContact : owner}
              isPending={isPending}
              onConfirm={submitMerge}
            />
          )}
        </ContactSheet>
      )}
    </Screen>
  );
}
