import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/domain/errors';
import { getErrorText } from '@/lib/i18n';

import { EmptyState } from './EmptyState';

/** Takes the place of content that is not cached and could not be loaded. */
export function LoadError({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const errorCode = getErrorCode(error);
  const action = { label: t('common.retry'), onPress: onRetry };

  if (errorCode === 'no_connection') {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('common.noConnection')}
        message={t('common.notCached')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={t('common.loadErrorTitle')}
      message={errorCode === 'permission_denied' ? t('common.accessChanged') : getErrorText(error)}
      action={action}
    />
  );
}
