import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Contact } from '@/domain/models/contact';
import { formatContactName, getProfileNameHint } from '@/lib/formatNames';

import { Badge } from '../ui/Badge';
import { ContactAvatar } from '../ui/ContactAvatar';
import { SagePanel } from '../ui/SagePanel';
import { Text } from '../ui/Text';

export function ContactPanel({ contact }: { contact: Contact }): ReactElement {
  const subtitle = [getProfileNameHint(contact), contact.company].filter(Boolean).join(' · ');

  return (
    <SagePanel className="flex-row items-center gap-3.5 rounded-card p-[18px]">
      <ContactAvatar contact={contact} size={64} />
      <View className="flex-1">
        <Text role="heading" variant="heading" color="on-panel" selectable>
          {formatContactName(contact)}
        </Text>
        {subtitle !== '' && <Text color="on-panel-muted">{subtitle}</Text>}
        {contact.tags.length > 0 && (
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {contact.tags.map((tag) => (
              <Badge key={tag} label={tag} tone="panel" />
            ))}
          </View>
        )}
      </View>
    </SagePanel>
  );
}
