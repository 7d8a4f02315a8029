import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatAddress } from '@/domain/rules/addresses';
import type { CallParty } from '@/hooks/calls/useCallParty';
import { formatContactName, getProfileNameHint } from '@/lib/formatNames';

import { Badge } from '../ui/Badge';
import { ContactAvatar } from '../ui/ContactAvatar';
import { Text } from '../ui/Text';

/** On a shorter screen the card shrinks, so that what follows it stays in view. */
const FULL_SIZE_MIN_HEIGHT = 780;
const COMPACT_TAG_COUNT = 2;

interface CallPartyCardProps {
  party: CallParty;
  number: string | null;
}

export function CallPartyCard({ party, number }: CallPartyCardProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < FULL_SIZE_MIN_HEIGHT;
  const isNamedByNumber = party.name === number;
  const subtitle =
    number === null || isNamedByNumber ? getProfileNameHint(party) : formatAddress(number);

  return (
    <View
      className={`items-center gap-1 rounded-panel border border-border bg-surface px-5 ${isCompact ? 'py-4' : 'py-7'}`}
    >
      <View className={`rounded-full bg-accent-tint ${isCompact ? 'mb-1 p-1' : 'mb-3 p-2'}`}>
        <View className="rounded-full border-[3px] border-accent bg-surface p-1">
          <ContactAvatar contact={party} size={isCompact ? 48 : 104} />
        </View>
      </View>
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        numberOfLines={isCompact || isNamedByNumber ? 1 : 3}
        adjustsFontSizeToFit={isNamedByNumber}
        className="max-w-full text-center"
      >
        {formatContactName(party)}
      </Text>
      {subtitle !== null && (
        <Text variant="message" color="muted" className="text-center">
          {subtitle}
        </Text>
      )}
      {party.tags.length > 0 && (
        <View className="mt-2 max-w-full flex-row flex-wrap justify-center gap-2">
          {party.tags.slice(0, isCompact ? COMPACT_TAG_COUNT : undefined).map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </View>
      )}
    </View>
  );
}
