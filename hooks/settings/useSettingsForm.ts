import { useNavigation } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';

import { showToast } from '@/stores/toastStore';

import { useFormMutation, type FormMutation, type FormMutationOptions } from '../useFormMutation';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

interface SettingsFormOptions<Values extends FieldValues> extends Pick<
  FormMutationOptions<Values, unknown, Values>,
  'schema' | 'defaultValues' | 'submitValues'
> {
  savedMessage: string;
}

/** A form that asks before unsaved input is lost, and closes its screen once it is saved. */
export function useSettingsForm<Values extends FieldValues>({
  savedMessage,
  ...options
}: SettingsFormOptions<Values>): FormMutation<Values> {
  const navigation = useNavigation();
  const mutation = useFormMutation({
    ...options,
    onSuccess() {
      allowLeaving();
      showToast({ message: savedMessage });
      navigation.goBack();
    },
  });
  const { allowLeaving } = useUnsavedChangesGuard(mutation.form.formState.isDirty);

  return mutation;
}
