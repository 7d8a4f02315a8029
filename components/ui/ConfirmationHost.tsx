import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { closeConfirmation, useConfirmationStore } from '@/stores/confirmationStore';

import { Button } from './Button';
import { Text } from './Text';

/** The app's one dialog. `requestConfirmation` opens it. */
export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.confirmation);

  if (confirmation === null) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm } = confirmation;

  function handleConfirm(): void {
    closeConfirmation();
    onConfirm();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={closeConfirmation}
    >
      <ScrollView
        className="bg-scrim"
        contentContainerClassName="grow items-center justify-center p-6"
      >
        <View
          role="alertdialog"
          aria-label={title}
          className="w-full max-w-[400px] gap-2 rounded-bubble bg-surface px-6 pb-3 pt-6"
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={handleConfirm}
            className="mt-3"
          />
          <Button
            variant="link"
            label={cancelLabel ?? t('common.cancel')}
            onPress={closeConfirmation}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}
