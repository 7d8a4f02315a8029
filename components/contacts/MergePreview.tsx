import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/domain/models/contact';
import { getIdentityKey } from '@/domain/rules/contactEdit';
import { combineContacts, hasConflictingDetails } from '@/domain/rules/contactMerge';
import { hasGeneratedName } from '@/domain/rules/contactNames';
import { sortIdentities } from '@/domain/rules/contactOrder';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatContactName } from '@/lib/formatNames';

import { ContactPanel } from './ContactPanel';
import { IdentityRow } from './IdentityRow';
import { Button } from '../ui/Button';
import { ContactAvatar } from '../ui/ContactAvatar';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Text } from '../ui/Text';

interface MergePreviewProps {
  /** Survives, unless the agent chooses `otherContact` or only that has a name. */
  contact: Contact;
  otherContact: Contact;
  isPending: boolean;
  onConfirm: (survivor: Contact, removed: Contact) => void;
}

export function MergePreview({
  contact,
  otherContact,
  isPending,
  onConfirm,
}: MergePreviewProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [survivorId, setSurvivorId] = useState(
    hasGeneratedName(contact) && !hasGeneratedName(otherContact) ? otherContact.id : contact.id,
  );
  const [survivor, removed] =
    survivorId === otherContact.id ? [otherContact, contact] : [contact, otherContact];
  const result = combineContacts(survivor, removed);

  return (
    <>
      <ContactPanel contact={result} />
      {hasConflictingDetails(contact, otherContact) && (
        <ListGroup title={t('contacts.merge.keepDetails')}>
          {[contact, otherContact].map((option, index) => (
            <ListRow
              key={index}
              leading={<ContactAvatar contact={option} size={36} />}
              title={formatContactName(option)}
              subtitle={option.company ?? undefined}
              isSelected={option === survivor}
              disabled={isPending}
              onPress={() => setSurvivorId(option.id)}
            />
          ))}
        </ListGroup>
      )}
      {result.identities.length > 0 && (
        <ListGroup>
          {sortIdentities(result.identities).map((identity) => (
            <IdentityRow key={getIdentityKey(identity)} identity={identity} />
          ))}
        </ListGroup>
      )}
      <Text variant="control" weight="regular" color="muted" className="px-0.5">
        {t('contacts.merge.consequence')}
      </Text>
      <OfflineNotice />
      <Button
        label={t('contacts.merge.confirm')}
        isLoading={isPending}
        disabled={!isOnline}
        onPress={() => onConfirm(survivor, removed)}
      />
    </>
  );
}
