import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CallLog } from '@/domain/models/callLog';
import { useMember } from '@/hooks/session/useMember';
import { formatCallTitle } from '@/lib/formatCalls';
import { formatTime } from '@/lib/formatDates';

import { getCallAppearance } from './callAppearance';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A call in a conversation's timeline. The call's agent taps it to edit the summary. */
export function CallEntry({ callLog }: { callLog: CallLog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditable = useMember().agent.id === callLog.agentId && callLog.outcome === 'answered';

  const card = (
    <Card className="max-w-[420px] flex-row items-center gap-3 px-3 py-2.5">
      <IconTile {...getCallAppearance(callLog)} />
      <View className="flex-1">
        <Text weight="semibold">{formatCallTitle(callLog)}</Text>
        {callLog.summary !== null && (
          <Text variant="caption" color="muted">
            {callLog.summary}
          </Text>
        )}
        {callLog.summary === null && isEditable && (
          <Text variant="caption" weight="medium" color="accent">
            {t('calls.summary.add')}
          </Text>
        )}
      </View>
      <Text variant="caption" color="muted">
        {formatTime(callLog.startedAt)}
      </Text>
    </Card>
  );

  if (!isEditable) {
    return card;
  }
  return (
    <Touchable
      accessibilityHint={t('calls.summary.edit')}
      onPress={() => navigation.navigate('CallSummary', { callId: callLog.id })}
    >
      {card}
    </Touchable>
  );
}
