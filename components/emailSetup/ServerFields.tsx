import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  mailSecuritySchema,
  type MailProtocol,
  type MailSecurity,
} from '@/domain/models/emailSettings';
import { DEFAULT_MAIL_PORTS } from '@/domain/rules/mailProviders';
import type { EmailForm } from '@/hooks/emailSetup/emailSetupForm';

import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { FormTextField } from '../ui/FormTextField';

interface ServerFieldsProps {
  form: EmailForm;
  protocol: MailProtocol;
  onHostEntered: () => void;
}

export function ServerFields({ form, protocol, onHostEntered }: ServerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const server = useWatch({ control: form.control, name: protocol });

  function selectSecurity(security: MailSecurity): void {
    const defaultPorts = DEFAULT_MAIL_PORTS[protocol];
    const hasDefaultPort = server.port === String(defaultPorts[server.security]);
    const port = hasDefaultPort ? String(defaultPorts[security]) : server.port;
    form.setValue(protocol, { ...server, security, port }, { shouldDirty: true });
  }

  return (
    <Card className="gap-3 p-3.5 pb-2">
      <FormTextField
        control={form.control}
        name={`${protocol}.host`}
        label={t(`channels.emailSetup.${protocol}.host`)}
        placeholder={`${protocol}.example.com`}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onHostEntered}
      />
      <FormTextField
        control={form.control}
        name={`${protocol}.port`}
        label={t(`channels.emailSetup.${protocol}.port`)}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
      />
      <View
        role="radiogroup"
        aria-label={t(`channels.emailSetup.${protocol}.security`)}
        className="-mt-1.5 flex-row flex-wrap gap-x-2"
      >
        {mailSecuritySchema.options.map((security) => (
          <Chip
            key={security}
            role="radio"
            label={t(`channels.emailSetup.security.${security}`)}
            icon={security === server.security ? Check : undefined}
            isSelected={security === server.security}
            onPress={() => selectSecurity(security)}
          />
        ))}
      </View>
    </Card>
  );
}
