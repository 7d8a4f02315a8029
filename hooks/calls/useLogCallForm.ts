import { useNavigation } from '@react-navigation/native';
import { endOfMinute } from 'date-fns/endOfMinute';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { callSummaryField, logCallContract } from '@/domain/callables/calls';
import { directionSchema } from '@/domain/models/common';
import { parseTypedDuration, parseTypedTime } from '@/domain/rules/callInput';
import { formatTime } from '@/lib/formatDates';
import { showToast } from '@/stores/toastStore';

import { useFormMutation, type FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

export const CALL_DAYS = ['today', 'yesterday'] as const;

const logCallFormSchema = z
  .object({
    direction: directionSchema,
    day: z.enum(CALL_DAYS),
    time: z
      .string()
      .transform(parseTypedTime)
      .pipe(z.object({ hours: z.number(), minutes: z.number() }, 'invalid_call_time')),
    duration: z.string().transform(parseTypedDuration).pipe(z.number('invalid_call_duration')),
    summary: callSummaryField,
  })
  .transform(({ direction, day, time, duration, summary }) => ({
    direction,
    // The end of the minute keeps the call below a message from that same minute.
    startedAt: endOfMinute(set(subDays(Date.now(), CALL_DAYS.indexOf(day)), time)).getTime(),
    durationSec: duration,
    summary,
  }))
  .refine(({ startedAt }) => startedAt <= endOfMinute(Date.now()).getTime(), {
    path: ['time'],
    message: 'call_time_in_future',
  });

type LogCallForm = FormMutation<
  z.input<typeof logCallFormSchema>,
  unknown,
  z.output<typeof logCallFormSchema>
>;

export function useLogCallForm(contactId: string): LogCallForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [callId] = useState(() => randomUUID());
  const [openedAt] = useState(Date.now);
  const { functions } = useServices();
  const logCallForm: LogCallForm = useFormMutation({
    schema: logCallFormSchema,
    defaultValues: {
      direction: 'inbound',
      day: 'today',
      time: formatTime(openedAt),
      duration: '',
      summary: '',
    },
    submitValues: (values) => functions.call(logCallContract, { ...values, callId, contactId }),
    onSuccess: returnToCalls,
  });
  const { allowLeaving } = useUnsavedChangesGuard(logCallForm.form.formState.isDirty);

  function returnToCalls(): void {
    showToast({ message: t('calls.logCall.saved') });
    allowLeaving();
    navigation.navigate('Tabs', { screen: 'Calls' }, { pop: true });
  }

  return logCallForm;
}
