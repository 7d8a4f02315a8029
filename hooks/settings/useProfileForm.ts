import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { displayNameField } from '@/domain/callables/accounts';
import { getAgentPath } from '@/domain/paths';

import { useMember } from '../session/useMember';
import type { FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';
import { useSettingsForm } from './useSettingsForm';

const profileFormSchema = z.object({ displayName: displayNameField });

export function useProfileForm(): FormMutation<z.infer<typeof profileFormSchema>> {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { agent } = useMember();
  return useSettingsForm({
    schema: profileFormSchema,
    defaultValues: { displayName: agent.displayName },
    submitValues: (values) => documents.updateDocument(getAgentPath(agent.id), values),
    savedMessage: t('settings.profile.saved'),
  });
}
