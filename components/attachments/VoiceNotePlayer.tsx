import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Attachment } from '@/domain/models/attachment';
import type { Direction } from '@/domain/models/common';
import { useAttachmentFile } from '@/hooks/attachments/useAttachmentFile';
import { usePlayback } from '@/hooks/attachments/usePlayback';
import { useColors } from '@/hooks/useColors';
import { formatCallDuration } from '@/lib/formatCalls';

import { LOAD_FAILURE_ICONS } from './fileAppearance';
import { FileChip } from './FileChip';
import { SeekBar } from './SeekBar';
import { BUBBLE_COLORS } from '../conversation/Bubble';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const ROW_CLASS_NAME = '-my-1.5 -ml-2 w-[228px] max-w-full flex-row items-center gap-2';

interface VoiceNotePlayerProps {
  attachment: Attachment;
  direction: Direction;
}

export function VoiceNotePlayer({ attachment, direction }: VoiceNotePlayerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { uri, failure, retryLoad } = useAttachmentFile(attachment, 'original');
  const { isPlaying, positionSec, durationSec, ...playback } = usePlayback(uri);
  const mutedColor = BUBBLE_COLORS[direction].muted;
  const buttonVariant = direction === 'inbound' ? 'tinted' : 'panel';

  if (playback.isUnplayable) {
    return (
      <FileChip
        attachment={attachment}
        direction={direction}
        hint={t('attachments.unplayable')}
        prefersSharing
      />
    );
  }
  if (failure !== null) {
    return (
      <View className={ROW_CLASS_NAME}>
        <IconButton
          variant={buttonVariant}
          icon={LOAD_FAILURE_ICONS[failure]}
          label={t('common.retry')}
          onPress={retryLoad}
        />
        <Text variant="caption" color={mutedColor} className="flex-1">
          {t(`attachments.voiceFailure.${failure}`)}
        </Text>
      </View>
    );
  }
  return (
    <View className={ROW_CLASS_NAME}>
      <IconButton
        variant={buttonVariant}
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'attachments.pause' : 'attachments.play')}
        disabled={!playback.canPlay}
        onPress={playback.togglePlayback}
      />
      <SeekBar
        direction={direction}
        positionSec={positionSec}
        durationSec={durationSec}
        onSeek={playback.seekTo}
      />
      {uri === null ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors[mutedColor]} />
      ) : (
        <Text variant="caption" color={mutedColor} className="min-w-8 text-right">
          {formatCallDuration(Math.round(positionSec > 0 || isPlaying ? positionSec : durationSec))}
        </Text>
      )}
    </View>
  );
}
