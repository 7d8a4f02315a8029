import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '@/hooks/useCopyText';

import { BUBBLE_COLORS, type BubbleKind } from './Bubble';
import { LinkedText } from './LinkedText';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLLAPSED_LENGTH = 700;
const COLLAPSED_LINE_COUNT = 16;

interface BubbleTextProps {
  kind: BubbleKind;
  text: string;
  subject?: string | null;
  quoteStartIndex?: number | null;
}

/** Cuts at a space, so that neither a link nor an emoji is split. */
function collapseText(text: string): string {
  const firstLines = text.split('\n', COLLAPSED_LINE_COUNT).join('\n');
  if (firstLines.length <= COLLAPSED_LENGTH) {
    return firstLines.trimEnd();
  }
  const spaceIndex = firstLines.lastIndexOf(' ', COLLAPSED_LENGTH);
  return firstLines.slice(0, spaceIndex > 0 ? spaceIndex : COLLAPSED_LENGTH);
}

/** A trailing quote and the end of a long text are left out. One tap opens the whole text. */
export function BubbleText({
  kind,
  text,
  subject,
  quoteStartIndex,
}: BubbleTextProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const colors = BUBBLE_COLORS[kind];
  const fullText = text.trim();
  const ownText = text.slice(0, quoteStartIndex ?? undefined).trim();
  const collapsedText = collapseText(ownText);

  return (
    <>
      <LinkedText
        text={collapsedText === ownText ? ownText : `${collapsedText} …`}
        color={colors.text}
        linkColor={colors.link}
        accessibilityActions={[{ name: 'copy', label: t('common.copy') }]}
        onAccessibilityAction={() => copyText(fullText)}
      />
      {collapsedText !== fullText && (
        <>
          <Touchable
            onPress={() => setIsSheetOpen(true)}
            className="-my-2 min-h-touch justify-center"
          >
            <Text variant="caption" weight="semibold" color={colors.link}>
              {t(collapsedText === ownText ? 'conversation.showQuote' : 'conversation.showAll')}
            </Text>
          </Touchable>
          <Sheet
            title={subject || t('conversation.fullText')}
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
          >
            <LinkedText selectable text={fullText} linkColor="email" className="px-3.5" />
          </Sheet>
        </>
      )}
    </>
  );
}
