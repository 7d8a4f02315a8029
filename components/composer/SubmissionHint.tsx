import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TextSubmission } from '@/hooks/composer/textSubmission';
import { formatLimitViolation } from '@/lib/formatFiles';

import { Text } from '../ui/Text';

const COUNTER_THRESHOLD = 0.9;

/** Says why Send is disabled, and counts the characters near the limit. */
export function SubmissionHint({
  submission,
}: {
  submission: TextSubmission;
}): ReactElement | null {
  const { t } = useTranslation();
  const { error, limitViolation, length, maxLength } = submission;
  const contentErrorText =
    error === null || error === 'body_empty' ? null : t(`sendErrors.${error}`);
  const errorText = limitViolation ? formatLimitViolation(limitViolation) : contentErrorText;
  const showsCounter = length >= maxLength * COUNTER_THRESHOLD;

  if (errorText === null && !showsCounter) {
    return null;
  }
  return (
    <View className="flex-row gap-2 px-4 pt-0.5">
      <Text aria-live="polite" variant="caption" color="error" className="flex-1">
        {errorText}
      </Text>
      {showsCounter && (
        <Text variant="caption" color={length > maxLength ? 'error' : 'muted'}>
          {t('composer.counter', { length, maxLength })}
        </Text>
      )}
    </View>
  );
}
