import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { callSummaryField } from '@/domain/callables/calls';
import { AppError } from '@/domain/errors';
import type { CallLog } from '@/domain/models/callLog';
import { getEntriesPath } from '@/domain/paths';
import { readCallLog } from '@/services/cache/calls';
import { showToast } from '@/stores/toastStore';

import { useCallSync } from './useCallSync';
import { useCacheQuery } from '../useCacheQuery';
import { useFormMutation, type FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

const summaryFormSchema = z.object({ summary: callSummaryField });

type SummaryValues = z.infer<typeof summaryFormSchema>;

interface CallSummaryForm extends FormMutation<SummaryValues> {
  /** Null until the gateway's first event about the call has reached this device. */
  callLog: CallLog | null;
}

export function useCallSummaryForm(callId: string): CallSummaryForm {
  const { t } = useTranslation();
  const { documents } = useServices();
  const navigation = useNavigation();
  useCallSync();
  const { data: callLog = null } = useCacheQuery({
    queryKey: ['callLog', callId],
    tables: ['entries'],
    read: (database) => readCallLog(database, callId),
  });
  const mutation: FormMutation<SummaryValues> = useFormMutation({
    schema: summaryFormSchema,
    defaultValues: { summary: '' },
    loadedValues: { summary: callLog?.summary ?? '' },
    submitValues: saveSummary,
    onSuccess: leaveScreen,
  });
  const { allowLeaving } = useUnsavedChangesGuard(mutation.form.formState.isDirty);

  async function saveSummary({ summary }: SummaryValues): Promise<void> {
    // Only the call's agent may write, and the `answered` event is what names that agent.
    if (callLog === null || callLog.agentId === null) {
      throw new AppError('call_not_stored', `Call ${callId} has no log with an agent yet`);
    }
    const callsPath = getEntriesPath(callLog.workspaceId, callLog.conversationId, 'calls');
    await documents.updateDocument(`${callsPath}/${callLog.id}`, { summary: summary || null });
  }

  function leaveScreen(): void {
    showToast({ message: t('calls.summary.saved') });
    allowLeaving();
    navigation.goBack();
  }

  return { ...mutation, callLog };
}
