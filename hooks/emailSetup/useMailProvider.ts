import { useState } from 'react';

import type { EmailSettings } from '@/domain/models/emailSettings';
import {
  findProviderByAddress,
  getProviderByHost,
  type MailProvider,
} from '@/domain/rules/mailProviders';

import { toServerValues, type EmailForm } from './emailSetupForm';

interface MailProviderChoice {
  /** Null until the admin has chosen one. */
  provider: MailProvider | null;
  selectProvider: (provider: MailProvider) => void;
  /** Selects the provider that the typed address implies, unless one is selected. */
  suggestProvider: () => void;
}

export function useMailProvider(
  form: EmailForm,
  settings: EmailSettings | undefined,
): MailProviderChoice {
  const [provider, setProvider] = useState(settings ? getProviderByHost(settings.imap.host) : null);

  function selectProvider(selectedProvider: MailProvider): void {
    if (selectedProvider === provider) {
      return;
    }
    const isStoredProvider = settings && getProviderByHost(settings.imap.host) === selectedProvider;
    const { imap, smtp } = isStoredProvider ? settings : selectedProvider;
    setProvider(selectedProvider);
    form.setValue('imap', toServerValues(imap), { shouldDirty: true });
    form.setValue('smtp', toServerValues(smtp), { shouldDirty: true });
    form.clearErrors(['imap', 'smtp']);
  }

  function suggestProvider(): void {
    const impliedProvider = findProviderByAddress(form.getValues('address'));
    if (provider === null && impliedProvider !== null) {
      selectProvider(impliedProvider);
    }
  }

  return { provider, selectProvider, suggestProvider };
}
