import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/domain/errors';
import { getErrorText } from '@/lib/i18n';

import { Banner } from './Banner';

/** A form's submit error. A lost connection also offers `onRetry`. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useTranslation();

  if (error === null) {
    return null;
  }
  if (getErrorCode(error) === 'no_connection') {
    return (
      <Banner
        icon={WifiOff}
        message={getErrorText(error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return <Banner tone="error" message={getErrorText(error)} />;
}
