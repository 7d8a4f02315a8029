import type { CountryCode } from 'libphonenumber-js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { updateWorkspaceContract } from '@/domain/callables/accounts';

import { useSettingsForm } from './useSettingsForm';
import { useMember } from '../session/useMember';
import type { FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';

type ShopDetails = z.infer<typeof updateWorkspaceContract.requestSchema>;

/** `pickedCountry` is the result of the `Country` screen. */
export function useShopDetailsForm(
  pickedCountry: CountryCode | undefined,
): FormMutation<ShopDetails> {
  const { t } = useTranslation();
  const { functions } = useServices();
  const { name, defaultCountry } = useMember().workspace;
  const mutation = useSettingsForm<ShopDetails>({
    schema: updateWorkspaceContract.requestSchema,
    defaultValues: { name, defaultCountry },
    submitValues: (values) => functions.call(updateWorkspaceContract, values),
    savedMessage: t('settings.shop.saved'),
  });
  const { setValue } = mutation.form;

  useEffect(() => {
    if (pickedCountry !== undefined) {
      setValue('defaultCountry', pickedCountry, { shouldDirty: true });
    }
  }, [pickedCountry, setValue]);

  return mutation;
}
