import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getAspectRatio, type Attachment } from '@/domain/models/attachment';
import type { Message } from '@/domain/models/message';

import { FileChip } from './FileChip';
import { ImageTile } from './ImageTile';
import { VoiceNotePlayer } from './VoiceNotePlayer';

const PHOTO_WIDTH = 240;
const MIN_PHOTO_HEIGHT = 96;
const MAX_PHOTO_HEIGHT = 300;
const GRID_TILE_EDGE = 108;

/** Longer audio is downloaded only when the agent opens it. */
const MAX_VOICE_NOTE_BYTES = 3 * 1024 * 1024;

/** The photo, plus the bubble's border and the margin that it leaves on both sides. */
export const PHOTO_BUBBLE_WIDTH = PHOTO_WIDTH + 10;

/** The image of a WhatsApp message, which fills its bubble. */
export function findBubblePhoto({ channel, attachments }: Message): Attachment | undefined {
  return channel === 'whatsapp' ? attachments.find(({ thumbnail }) => thumbnail) : undefined;
}

function isVoiceNote({ kind, state, sizeBytes }: Attachment): boolean {
  return kind === 'audio' && state === 'ready' && (sizeBytes ?? 0) <= MAX_VOICE_NOTE_BYTES;
}

function getPhotoHeight(photo: Attachment): number {
  const height = Math.round(PHOTO_WIDTH / getAspectRatio(photo));
  return Math.min(Math.max(height, MIN_PHOTO_HEIGHT), MAX_PHOTO_HEIGHT);
}

export function MessageAttachments({ message }: { message: Message }): ReactElement {
  const { attachments, direction, quotedMessage, body } = message;
  const photo = findBubblePhoto(message);
  const images = attachments.filter(({ thumbnail }) => thumbnail !== null);
  const otherFiles = attachments.filter(({ thumbnail }) => thumbnail === null);

  if (photo !== undefined) {
    return (
      <View
        className={`-mx-2.5 ${quotedMessage ? 'mt-1' : '-mt-1.5'} ${body === '' ? '-mb-1.5' : 'mb-1'}`}
      >
        <ImageTile attachment={photo} width={PHOTO_WIDTH} height={getPhotoHeight(photo)} />
      </View>
    );
  }
  return (
    <>
      {images.length > 0 && (
        <View className="my-1 flex-row flex-wrap gap-1">
          {images.map((image) => (
            <ImageTile
              key={image.id}
              attachment={image}
              width={GRID_TILE_EDGE}
              height={GRID_TILE_EDGE}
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
