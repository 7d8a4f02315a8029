import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TemplateFields } from '@/domain/callables/templates';
import { textChannelTypeSchema } from '@/domain/models/common';

import { Chip } from '../ui/Chip';

export function TemplateChannelField({
  control,
}: {
  control: Control<TemplateFields>;
}): ReactElement {
  const { t } = useTranslation();
  // The channel decides which rules the body must meet.
  const { field } = useController({ control, name: 'channel', rules: { deps: 'body' } });

  return (
    <View role="radiogroup" aria-label={t('templates.channel')} className="-my-1.5 flex-row gap-2">
      {textChannelTypeSchema.options.map((channel) => (
        <Chip
          key={channel}
          role="radio"
          icon={channel}
          tone={channel}
          label={t(`common.channel.${channel}`)}
          isSelected={field.value === channel}
          onPress={() => field.onChange(channel)}
        />
      ))}
    </View>
  );
}
