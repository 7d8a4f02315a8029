import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { connectPhoneContract } from '@/domain/callables/calls';
import type { Channel } from '@/domain/models/channel';
import { formatAddress, parseTypedPhone } from '@/domain/rules/addresses';
import { createFormResolver } from '@/lib/createFormResolver';
import { playHaptic } from '@/lib/haptics';
import { requestConfirmation } from '@/stores/confirmationStore';

import { useMember } from '../session/useMember';
import { useCallable } from '../useCallable';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

interface PhoneSetupForm {
  form: UseFormReturn<{ number: string }>;
  submit: () => void;
  allowLeaving: () => void;
  isPending: boolean;
  error: Error | null;
}

export function usePhoneSetupForm(channel: Channel | undefined): PhoneSetupForm {
  const { t } = useTranslation();
  const { defaultCountry } = useMember().workspace;
  const numberField = z
    .string()
    .transform((text) => parseTypedPhone(text, defaultCountry))
    .pipe(z.string('invalid_phone'));
  const form = useForm({
    resolver: createFormResolver(z.object({ number: numberField })),
    defaultValues: { number: formatAddress(channel?.address ?? '') },
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const { mutate, isPending, error } = useCallable(connectPhoneContract, {
    onSuccess(_response, { number }) {
      playHaptic('success');
      Keyboard.dismiss();
      form.reset({ number: formatAddress(number) });
    },
    meta: { hasInlineError: true },
  });

  function saveNumber(request: { number: string }): void {
    if (channel?.state !== 'connected' || request.number === channel.address) {
      mutate(request);
      return;
    }
    requestConfirmation({
      title: t('calls.setup.change.title'),
      message: t('calls.setup.change.message'),
      confirmLabel: t('calls.setup.change.confirm'),
      onConfirm: () => mutate(request),
    });
  }

  return {
    form,
    submit() {
      if (!isPending) {
        void form.handleSubmit(saveNumber)();
      }
    },
    allowLeaving,
    isPending,
    error,
  };
}
