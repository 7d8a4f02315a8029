import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getContactFirstName } from '@/domain/rules/contactNames';
import { listRecipients } from '@/domain/rules/recipients';
import type { ComposerState } from '@/hooks/composer/useComposer';
import { isDraftEmpty } from '@/services/cache/drafts';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface WindowEndedNoticeProps {
  composer: ComposerState;
  onOpenTemplates: () => void;
}

/** Takes the place of the text field while WhatsApp allows only approved templates. */
export function WindowEndedNotice({
  composer,
  onOpenTemplates,
}: WindowEndedNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { contact } = composer.details;
  const name = getContactFirstName(contact) ?? t('composer.thisCustomer');
  const emailRecipient = listRecipients(contact).find(({ channel }) => channel === 'email');
  const hasTemplates = composer.templates.length > 0;
  const sentences = [
    t(composer.windowRemainingMs === null ? 'composer.windowNeverOpened' : 'composer.windowEnded', {
      name,
    }),
    !hasTemplates && t('composer.noApprovedTemplate'),
    !isDraftEmpty({ ...composer.draft, template: null }) && t('composer.draftKept'),
  ];

  return (
    <View className="gap-2.5">
      <Banner icon={Clock} message={sentences.filter(Boolean).join(' ')} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant={hasTemplates ? 'primary' : 'secondary'}
          label={t(hasTemplates ? 'composer.chooseTemplate' : 'composer.templates')}
          onPress={onOpenTemplates}
          className="grow"
        />
        {emailRecipient && (
          <Button
            variant="secondary"
            label={t('composer.replyByEmail')}
            onPress={() => composer.selectRecipient(emailRecipient)}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
