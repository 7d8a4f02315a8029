import Copy from 'lucide-react-native/icons/copy';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IssuedInvite } from '@/domain/callables/team';
import { useCopyText } from '@/hooks/useCopyText';
import { useShareText } from '@/hooks/useShareText';
import { formatDate } from '@/lib/formatDates';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SagePanel } from '../ui/SagePanel';
import { Text } from '../ui/Text';

export function IssuedInviteDetails({ invite }: { invite: IssuedInvite }): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const copyText = useCopyText();
  const { email, code, expiresAt, text, wasEmailed } = invite;

  return (
    <>
      <SagePanel className="items-center gap-1.5 rounded-card px-3 py-6">
        <Text variant="control" color="on-panel-muted">
          {t('account.join.code')}
        </Text>
        <Text
          selectable
          adjustsFontSizeToFit
          numberOfLines={1}
          variant="title"
          weight="semibold"
          color="on-panel"
          className="text-center"
        >
          {code}
        </Text>
        <Text variant="caption" color="on-panel-muted" className="text-center">
          {t('team.invite.validUntil', { date: formatDate(expiresAt) })}
        </Text>
      </SagePanel>
      {wasEmailed ? (
        <Banner tone="accent" icon={MailCheck} message={t('team.invite.emailed', { email })} />
      ) : (
        <Banner message={t('team.invite.notEmailed', { email })} />
      )}
      <Button icon={Share} label={t('team.invite.share')} onPress={() => shareText(text)} />
      <Button
        variant="secondary"
        icon={Copy}
        label={t('team.invite.copy')}
        onPress={() => copyText(code)}
      />
      <Text variant="caption" color="muted" className="text-center">
        {t('team.invite.shownOnce')}
      </Text>
    </>
  );
}
