import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/stores/toastStore';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const CONFIRMATION_DURATION_MS = 2500;
const READING_DURATION_MS = 6000;
/** Clears the conversation's header. At the bottom, a toast would hide the newest message. */
const TOP_OFFSET = 116;

const TONE_CLASS_NAMES = {
  accent: 'border-accent bg-accent-tint',
  warning: 'border-warning bg-warning-tint',
  error: 'border-error bg-error-tint',
};

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsReading = toast.action !== undefined || toast.tone !== undefined;
    const timer = setTimeout(
      hideToast,
      needsReading ? READING_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) {
    return null;
  }
  const { message, tone = 'accent', action } = toast;

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View
      className="absolute w-full max-w-readable self-center px-4"
      style={{ top: top + TOP_OFFSET }}
    >
      <Animated.View key={message} entering={FadeInUp.duration(180)}>
        <View
          role="alert"
          className={`min-h-field flex-row items-center gap-2.5 rounded-card border pl-3.5 pr-1 shadow-md ${TONE_CLASS_NAMES[tone]}`}
        >
          <Icon icon={tone === 'accent' ? CircleCheck : CircleAlert} color={tone} />
          <Text variant="control" className="flex-1 py-2">
            {message}
          </Text>
          {action && <Button variant="link" label={action.label} onPress={runAction} />}
          <IconButton variant="plain" icon={X} label={t('common.dismiss')} onPress={hideToast} />
        </View>
      </Animated.View>
    </View>
  );
}
