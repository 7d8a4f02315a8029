import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Template } from '@/domain/models/template';
import { formatPlaceholderLabel, formatTemplateChannel } from '@/lib/formatTemplates';

import { APPROVAL_STYLES } from './approvalStyles';
import { TemplateText } from './TemplateText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** More than two lines hold, and far less than an e-mail template may have. */
const EXCERPT_LENGTH = 400;

export function TemplateCard({ template }: { template: Template }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: templateId, name, channel, body, approval } = template;

  return (
    <Touchable onPress={() => navigation.navigate('TemplateEdit', { templateId })}>
      <Card className="gap-2.5 p-3.5">
        <View className="flex-row items-start gap-3">
          <IconTile icon={channel} size={40} />
          <View className="min-h-10 flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-2 gap-y-1.5">
            <View className="max-w-full">
              <Text variant="message" weight="semibold" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" color="muted">
                {formatTemplateChannel(template)}
              </Text>
            </View>
            {channel === 'whatsapp' && (
              <Badge {...APPROVAL_STYLES[approval]} label={t(`templates.approval.${approval}`)} />
            )}
          </View>
        </View>
        <TemplateText
          body={body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ')}
          formatPlaceholder={formatPlaceholderLabel}
          placeholderColor="accent"
          variant="control"
          weight="regular"
          color="muted"
          numberOfLines={2}
        />
        {template.hasUnsupportedParameters && (
          <Text variant="caption" color="warning">
            {t('templates.unsupportedLabel')}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}
