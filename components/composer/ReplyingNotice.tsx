import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReplyingColleagues } from '@/hooks/conversation/useReplyingColleagues';
import { formatAgentFirstName } from '@/lib/formatNames';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function ReplyingNotice({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const names = useReplyingColleagues(conversationId).map(formatAgentFirstName);

  if (names.length === 0) {
    return null;
  }
  return (
    <View aria-live="polite" className="flex-row items-center gap-2 bg-accent-tint px-4 py-2">
      <Icon icon={PencilLine} size={14} color="accent" />
      <Text variant="caption" weight="medium" color="accent" className="shrink">
        {t('composer.replying', { names: names.join(', '), count: names.length })}
      </Text>
    </View>
  );
}
