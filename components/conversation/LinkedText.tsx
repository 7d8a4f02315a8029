import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { splitLinks } from '@/lib/splitLinks';
import type { ColorName } from '@/lib/tokens';
import { showErrorToast } from '@/stores/toastStore';

import { Text, type TextProps } from '../ui/Text';

interface LinkedTextProps extends TextProps {
  text: string;
  linkColor: ColorName;
}

export function LinkedText({ text, linkColor, ...textProps }: LinkedTextProps): ReactElement {
  return (
    <Text variant="message" {...textProps}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            variant="message"
            color={linkColor}
            className="underline"
            onPress={() => void openURL(url).catch(showErrorToast)}
          >
            {segmentText}
          </Text>
        ),
      )}
    </Text>
  );
}
