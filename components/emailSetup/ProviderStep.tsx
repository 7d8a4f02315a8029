import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAIL_PROVIDERS, type MailProvider } from '@/domain/rules/mailProviders';

import { FormStep } from './FormStep';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';

interface ProviderStepProps {
  selectedProvider: MailProvider | null;
  onSelect: (provider: MailProvider) => void;
}

export function ProviderStep({ selectedProvider, onSelect }: ProviderStepProps): ReactElement {
  const { t } = useTranslation();
  const title = t('channels.emailSetup.providerStep');

  return (
    <FormStep stepNumber={2} title={title} hint={t('channels.emailSetup.providerHint')}>
      <View role="radiogroup" aria-label={title} className="-my-1.5 flex-row flex-wrap gap-x-2">
        {MAIL_PROVIDERS.map((provider) => (
          <Chip
            key={provider.name}
            role="radio"
            label={provider.name ?? t('channels.emailSetup.otherProvider')}
            tone="solid"
            isSelected={provider === selectedProvider}
            onPress={() => onSelect(provider)}
          />
        ))}
      </View>
      {selectedProvider?.login === 'unsupported' && (
        <Banner message={t('channels.emailSetup.microsoftNote')} />
      )}
    </FormStep>
  );
}
