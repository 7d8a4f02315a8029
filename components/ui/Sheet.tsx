import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useColors } from '@/hooks/useColors';
import { registerOpenSheet } from '@/stores/sheetStore';

import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_SHEET_WIDTH = 560;
const MAX_HEIGHT_RATIO = 0.85;

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessible={false}
      accessibilityLabel=""
      accessibilityRole="none"
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        style,
        { backgroundColor: colors.surface, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
      ]}
    />
  );
}

function SheetHandle(): ReactElement {
  return <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet for a choice. Anything that needs the keyboard belongs on a screen. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useAndroidBackButton(isOpen, onClose);
  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen]);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresented.current) {
      modalRef.current?.dismiss();
    }
    isPresented.current = isOpen;
  }, [isOpen]);

  /** Reports a drag or a tap on the backdrop, but not the end of a dismissal that `isOpen` began. */
  function handleDismiss(): void {
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
    >
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom + 16 }}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="px-1.5"
        >
          <View className="flex-row items-center gap-2 py-1 pl-3.5 pr-2">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
