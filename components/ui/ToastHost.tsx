import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useToastPosition } from '@/hooks/useToastPosition';
import { hideToast, useToastStore } from '@/stores/toastStore';

import { Banner } from './Banner';
import { IconButton } from './IconButton';

const CONFIRMATION_DURATION_MS = 2500;
const READING_DURATION_MS = 6000;

const TONE_CLASS_NAMES = {
  accent: 'border-accent bg-accent-tint',
  warning: 'border-warning bg-warning-tint',
  error: 'border-error bg-error-tint',
};

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToastStore((state) => state.toast);
  const position = useToastPosition();

  useEffect(() => {
    if (toast === null) {
      return;
    }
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
    <View className="absolute w-full max-w-readable self-center px-4" style={position}>
      <Animated.View key={message} entering={FadeIn.duration(180)}>
        <View
          className={`min-h-field flex-row items-center rounded-card border px-1 shadow-md ${TONE_CLASS_NAMES[tone]}`}
        >
          <View className="flex-1 py-1">
            <Banner
              tone={tone}
              icon={tone === 'accent' ? CircleCheck : undefined}
              message={message}
              action={action && { label: action.label, onPress: runAction }}
            />
          </View>
          <IconButton variant="plain" icon={X} label={t('common.dismiss')} onPress={hideToast} />
        </View>
      </Animated.View>
    </View>
  );
}
