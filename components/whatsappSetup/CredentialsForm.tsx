import Building from 'lucide-react-native/icons/building';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Channel } from '@/domain/models/channel';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCredentialsForm } from '@/hooks/whatsappSetup/useCredentialsForm';

import { MetaDashboardButton } from './MetaDashboardButton';
import { DisconnectChannelButton } from '../channels/DisconnectChannelButton';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { FormTextField } from '../ui/FormTextField';
import { OfflineNotice } from '../ui/OfflineNotice';
import { PASSWORD_INPUT_PROPS } from '../ui/TextField';

const TOKEN_FIELD = { name: 'accessToken', icon: KeyRound, isSecret: true } as const;

/** In the order in which Meta's dashboard shows them. */
const ACCOUNT_FIELDS = [
  { name: 'phoneNumberId', icon: Hash, isSecret: false },
  { name: 'accountId', icon: Building, isSecret: false },
  { name: 'appSecret', icon: Lock, isSecret: true },
] as const;

interface CredentialsFormProps {
  channel: Channel | null;
  onSaved?: () => void;
}

export function CredentialsForm({ channel, onSaved }: CredentialsFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, hasStoredSecrets, submit, allowLeaving, isPending, error } = useCredentialsForm(
    channel,
    onSaved,
  );
  const isTokenRefused =
    channel?.lastError === 'whatsapp_token_invalid' ||
    channel?.lastError === 'whatsapp_permission_missing';
  const fields = isTokenRefused
    ? [TOKEN_FIELD, ...ACCOUNT_FIELDS]
    : [...ACCOUNT_FIELDS, TOKEN_FIELD];

  function getPlaceholder(field: (typeof fields)[number]): string | undefined {
    if (isTokenRefused && field === TOKEN_FIELD) {
      return t('whatsappSetup.newToken');
    }
    return field.isSecret && hasStoredSecrets ? t('channels.secretKept') : undefined;
  }

  return (
    <>
      <OfflineNotice />
      <MetaDashboardButton />
      {fields.map((field, index) => {
        const { name, icon, isSecret } = field;
        const nextField = fields[index + 1];
        return (
          <FormTextField
            key={name}
            {...(isSecret ? PASSWORD_INPUT_PROPS : { inputMode: 'numeric' })}
            control={form.control}
            name={name}
            icon={icon}
            label={t(`whatsappSetup.fields.${name}.label`)}
            hint={t(`whatsappSetup.fields.${name}.hint`)}
            placeholder={getPlaceholder(field)}
            autoComplete="off"
            enterKeyHint={nextField ? 'next' : 'done'}
            submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={nextField ? () => form.setFocus(nextField.name) : submit}
          />
        );
      })}
      <ErrorBanner error={error} onRetry={submit} />
      <Button
        label={t(hasStoredSecrets ? 'whatsappSetup.save' : 'whatsappSetup.connect')}
        onPress={submit}
        isLoading={isPending}
        disabled={!isOnline}
      />
      {channel?.state === 'error' && (
        <DisconnectChannelButton channelType="whatsapp" onDisconnected={allowLeaving} />
      )}
    </>
  );
}
