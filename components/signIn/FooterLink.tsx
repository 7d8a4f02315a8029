import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface FooterLinkProps {
  question: string;
  label: string;
  onPress: () => void;
}

/** A question and its link, at the bottom of a `ScrollContent`. */
export function FooterLink({ question, label, onPress }: FooterLinkProps): ReactElement {
  return (
    <View className="mt-auto flex-row flex-wrap items-center justify-center gap-x-1">
      <Text color="muted">{question}</Text>
      <Button variant="link" label={label} onPress={onPress} />
    </View>
  );
}
