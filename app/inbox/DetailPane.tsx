import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactPane } from '@/components/contacts/ContactPane';
import { ConversationPane } from '@/components/conversation/ConversationPane';
import { ChannelsIllustration } from '@/components/inbox/ChannelsIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { LogoTile } from '@/components/ui/LogoTile';
import { useWorkspaceContent } from '@/hooks/inbox/useWorkspaceContent';
import { hasConversationPane } from '@/lib/tabs';
import { getTargetKey, selectConversation, useInboxStore } from '@/stores/inboxStore';

/** Asks for a selection only where the list can have something to select. */
function NothingSelected({ tabName }: { tabName: string }): ReactElement {
  const { t } = useTranslation();
  const hasContent = useWorkspaceContent() === 'some';

  if (!hasContent || tabName === 'Settings') {
    return (
      <EmptyState
        illustration={<LogoTile size={72} />}
        title={t('common.appName')}
        message={t('signIn.tagline')}
      />
    );
  }
  if (tabName === 'Contacts') {
    return (
      <EmptyState
        icon={UserRound}
        title={t('contacts.nothingSelected.title')}
        message={t('contacts.nothingSelected.message')}
      />
    );
  }
  if (tabName === 'Calls') {
    return (
      <EmptyState
        icon={Phone}
        title={t('calls.nothingSelected.title')}
        message={t('calls.nothingSelected.message')}
      />
    );
  }
  return (
    <EmptyState
      illustration={<ChannelsIllustration />}
      title={t('inbox.nothingSelected.title')}
      message={t('inbox.nothingSelected.message')}
    />
  );
}

/** What a tablet shows beside the active tab. */
export function DetailPane({ tabName }: { tabName: string }): ReactElement {
  const selection = useInboxStore((state) => state.selection);
  const selectedContactId = useInboxStore((state) => state.selectedContactId);

  if (hasConversationPane(tabName) && selection !== null) {
    return (
      <ConversationPane
        key={getTargetKey(selection)}
        target={selection}
        onLeave={() => selectConversation(null)}
      />
    );
  }
  if (tabName === 'Contacts' && selectedContactId !== null) {
    return <ContactPane key={selectedContactId} contactId={selectedContactId} />;
  }
  return <NothingSelected tabName={tabName} />;
}
