import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';

interface SaveButtonProps {
  submit: () => void;
  isPending: boolean;
  error: Error | null;
}

/** A form's Save button, beneath the error of its last attempt. */
export function SaveButton({ submit, isPending, error }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      <ErrorBanner error={error} onRetry={submit} />
      <Button
        label={t('common.save')}
        isLoading={isPending}
        disabled={!isOnline}
        onPress={submit}
      />
    </>
  );
}
