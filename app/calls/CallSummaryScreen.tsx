import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallLogHeader } from '@/components/calls/CallLogHeader';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useCallSummaryForm } from '@/hooks/calls/useCallSummaryForm';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { ScreenProps } from '../navigation/stack';

export function CallSummaryScreen({ route, navigation }: ScreenProps<'CallSummary'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { callLog, form, submit, isPending, error } = useCallSummaryForm(route.params.callId);

  return (
    <Screen title={t('calls.summary.title')}>
      <ScrollContent>
        {callLog !== null && <CallLogHeader callLog={callLog} />}
        <FormTextField
          control={form.control}
          name="summary"
          label={t('calls.summary.label')}
          placeholder={t('calls.summary.placeholder')}
          hint={t('calls.summary.hint')}
          multiline
        />
        <OfflineNotice />
        <ErrorBanner error={error} onRetry={submit} />
        <Button
          label={t('calls.summary.save')}
          isLoading={isPending}
          disabled={!isOnline}
          onPress={submit}
        />
        <Button
          variant="link"
          label={t(callLog?.summary ? 'common.cancel' : 'calls.summary.skip')}
          onPress={() => navigation.goBack()}
        />
      </ScrollContent>
    </Screen>
  );
}
