import { useImperativeHandle, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCancelSend } from '@/hooks/composer/useCancelSend';
import { useComposer, type ComposerOptions } from '@/hooks/composer/useComposer';
import { useComposerControls } from '@/hooks/composer/useComposerControls';

import { CallOnlyNotice } from './CallOnlyNotice';
import { ChannelUnavailableNotice } from './ChannelUnavailableNotice';
import { ComposerToolbar } from './ComposerToolbar';
import { PlaceholderForm } from './PlaceholderForm';
import { TemplatePicker } from './TemplatePicker';
import { TextComposer } from './TextComposer';
import { WindowEndedNotice } from './WindowEndedNotice';
import { Banner } from '../ui/Banner';

/** Picks the input that fits the mode, the channel's state and the WhatsApp window. */
export function ComposerForm(options: ComposerOptions): ReactElement {
  const { t } = useTranslation();
  const composer = useComposer(options);
  const cancelSend = useCancelSend(options.details.conversation.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { draft, recipient, channelState } = composer;

  function openTemplatePicker(): void {
    composer.setMode('reply');
    setIsPickerOpen(true);
  }

  useImperativeHandle(useComposerControls(), () => ({
    rewriteMessage: composer.rewriteMessage,
    cancelSend(item) {
      composer.setMode(item.type === 'note' ? 'note' : 'reply');
      cancelSend(item);
    },
    openTemplatePicker,
  }));

  function renderInput(): ReactElement {
    if (draft.mode === 'note') {
      return <TextComposer composer={composer} />;
    }
    if (recipient === null) {
      return <CallOnlyNotice contact={options.details.contact} />;
    }
    if (channelState !== 'connected') {
      return <ChannelUnavailableNotice channel={recipient.channel} state={channelState} />;
    }
    const chosenTemplate = composer.templates.find(({ id }) => id === draft.template?.id);
    if (chosenTemplate !== undefined) {
      return <PlaceholderForm composer={composer} template={chosenTemplate} />;
    }
    if (!composer.isFreeTextAllowed) {
      return <WindowEndedNotice composer={composer} onOpenTemplates={openTemplatePicker} />;
    }
    return <TextComposer composer={composer} onOpenTemplates={openTemplatePicker} />;
  }

  return (
    <>
      {composer.isRecipientFromDraft && (
        <View className="pt-2">
          <Banner message={t('composer.draftHasOtherRecipient')} />
        </View>
      )}
      <ComposerToolbar composer={composer} />
      {renderInput()}
      <TemplatePicker
        composer={composer}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
