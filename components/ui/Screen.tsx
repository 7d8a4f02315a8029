import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { SafeArea } from './SafeArea';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** An `IconButton` at the right of the header. */
  action?: ReactNode;
  background?: 'surface' | 'canvas';
  children: ReactNode;
}

/** A pushed screen: back button, centered title and body. */
export function Screen({
  title,
  action,
  background = 'surface',
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === routeKey);

  return (
    <SafeArea>
      <View className="min-h-16 flex-row items-center gap-2 px-3.5 py-2">
        <View className="min-w-touch">
          {!isFirstRoute && (
            <IconButton
              icon={ArrowLeft}
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <Text role="heading" variant="heading" numberOfLines={2} className="flex-1 text-center">
          {title}
        </Text>
        <View className="min-w-touch">{action}</View>
      </View>
      <View className={`flex-1 ${background === 'canvas' ? 'bg-canvas' : 'bg-surface'}`}>
        {children}
      </View>
    </SafeArea>
  );
}
