import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CallFailure } from '@/stores/callStore';
import { showErrorToast } from '@/stores/toastStore';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function CallFailureNotice({ failure }: { failure: CallFailure }): ReactElement {
  const { t } = useTranslation();
  const needsMicrophone = failure === 'microphone_denied';

  return (
    <Card role="alert" aria-live="polite" className="gap-1.5 p-5">
      <Text
        variant="heading"
        color={failure === 'busy' || failure === 'no_answer' ? 'warning' : 'error'}
        className="text-center"
      >
        {needsMicrophone ? t('errors.microphone_denied') : t(`calls.failure.${failure}.title`)}
      </Text>
      <Text color="muted" className="text-center">
        {t(`calls.failure.${failure}.message`)}
      </Text>
      {needsMicrophone && (
        <Button
          label={t('calls.openSettings')}
          onPress={() => void openSettings().catch(showErrorToast)}
          className="mt-2"
        />
      )}
    </Card>
  );
}
