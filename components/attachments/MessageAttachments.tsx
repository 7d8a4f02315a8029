import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getAspectRatio, type Attachment } from '@/domain/models/attachment';
import type { Message } from '@/domain/models/message';

import { FileChip } from './FileChip';
import { ImageTile } from './ImageTile';
import { VoiceNotePlayer } from './VoiceNotePlayer';

const IMAGE_WIDTH = 240;
const GRID_TILE_EDGE = 118;
const MIN_IMAGE_HEIGHT = 96;
const MAX_IMAGE_HEIGHT = 300;

/** Longer audio is downloaded only when the agent opens it. */
const MAX_VOICE_NOTE_BYTES = 3 * 1024 * 1024;

/** The image, plus the bubble's border and the margin that it leaves on both sides. */
export const PHOTO_BUBBLE_WIDTH = IMAGE_WIDTH + 10;

export function hasThumbnail({ thumbnail }: Attachment): boolean {
  return thumbnail !== null;
}

function isVoiceNote({ kind, state, sizeBytes }: Attachment): boolean {
  return kind === 'audio' && state === 'ready' && (sizeBytes ?? 0) <= MAX_VOICE_NOTE_BYTES;
}

function getImageHeight(image: Attachment): number {
  const height = Math.round(IMAGE_WIDTH / getAspectRatio(image));
  return Math.min(Math.max(height, MIN_IMAGE_HEIGHT), MAX_IMAGE_HEIGHT);
}

interface MessageAttachmentsProps {
  message: Message;
  /** Images extend into the bubble's padding at the edges that they touch. */
  isAtTop: boolean;
  isAtBottom: boolean;
}

export function MessageAttachments({
  message,
  isAtTop,
  isAtBottom,
}: MessageAttachmentsProps): ReactElement {
  const { attachments, direction } = message;
  const images = attachments.filter(hasThumbnail);
  const otherFiles = attachments.filter((attachment) => !hasThumbnail(attachment));
  const isGrid = images.length > 1;
  const topMargin = isAtTop ? '-mt-1.5' : 'mt-1';
  const bottomMargin = isAtBottom && otherFiles.length === 0 ? '-mb-1.5' : 'mb-1';

  return (
    <>
      {images.length > 0 && (
        <View className={`-mx-2.5 flex-row flex-wrap gap-1 ${topMargin} ${bottomMargin}`}>
          {images.map((image) => (
            <ImageTile
              key={image.id}
              attachment={image}
              width={isGrid ? GRID_TILE_EDGE : IMAGE_WIDTH}
              height={isGrid ? GRID_TILE_EDGE : getImageHeight(image)}
            />
          ))}
        </View>
      )}
      {otherFiles.map((file) => {
        const FileView = isVoiceNote(file) ? VoiceNotePlayer : FileChip;
        return <FileView key={file.id} attachment={file} direction={direction} />;
      })}
    </>
  );
}
