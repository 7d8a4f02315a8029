import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '@/hooks/useCopyText';
import { splitLinks } from '@/lib/splitLinks';
import { showErrorToast } from '@/stores/toastStore';

import { BUBBLE_COLORS, type BubbleKind } from './Bubble';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLLAPSED_LENGTH = 1500;
const COLLAPSED_LINE_COUNT = 40;

interface BubbleTextProps {
  kind: BubbleKind;
  text: string;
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

/** Text with tappable links. A trailing quote and the end of a long text are one tap away. */
export function BubbleText({ kind, text, quoteStartIndex }: BubbleTextProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [isExpanded, setIsExpanded] = useState(false);
  const colors = BUBBLE_COLORS[kind];
  const fullText = text.trim();
  const ownText = text.slice(0, quoteStartIndex ?? undefined).trim();
  const collapsedText = collapseText(ownText);
  const expandLabel = t(
    collapsedText === ownText ? 'conversation.showQuote' : 'conversation.showAll',
  );

  return (
    <>
      <Text
        variant="message"
        color={colors.text}
        accessibilityActions={[{ name: 'copy', label: t('common.copy') }]}
        onAccessibilityAction={() => copyText(fullText)}
      >
        {splitLinks(isExpanded ? fullText : collapsedText).map(
          ({ text: segmentText, url }, index) =>
            url === null ? (
              segmentText
            ) : (
              <Text
                key={index}
                role="link"
                variant="message"
                color={colors.link}
                className="underline"
                onPress={() => void openURL(url).catch(showErrorToast)}
              >
                {segmentText}
              </Text>
            ),
        )}
      </Text>
      {collapsedText !== fullText && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-my-2 min-h-touch justify-center"
        >
          <Text variant="caption" weight="semibold" color={colors.muted}>
            {isExpanded ? t('conversation.showLess') : expandLabel}
          </Text>
        </Touchable>
      )}
    </>
  );
}
