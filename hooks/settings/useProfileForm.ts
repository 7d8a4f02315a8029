import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { displayNameField } from '@/domain/callables/accounts';
import { getAgentPath } from '@/domain/paths';
import { showToast } from '@/stores/toastStore';

import { useMember } from '../session/useMember';
import { useFormMutation, type FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

const profileFormSchema = z.object({ displayName: displayNameField });

export function useProfileForm(): FormMutation<z.infer<typeof profileFormSchema>> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents } = useServices();
  const { agent } = useMember();
  const profile = useFormMutation({
    schema: profileFormSchema,
    defaultValues: { displayName: agent.displayName },
    submitValues: (values) => documents.updateDocument(getAgentPath(agent.id), values),
    onSuccess() {
      allowLeaving();
      showToast({ message: t('settings.profile.saved') });
      navigation.goBack();
    },
  });
  const { allowLeaving } = useUnsavedChangesGuard(profile.form.formState.isDirty);

  return profile;
}
