import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ComposerState } from '@/hooks/composer/useComposer';
import { useMember } from '@/hooks/session/useMember';

import { TemplateOption } from './TemplateOption';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface TemplatePickerProps {
  composer: ComposerState;
  isOpen: boolean;
  onClose: () => void;
}

export function TemplatePicker({ composer, isOpen, onClose }: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMember().agent;
  const { templates, isFreeTextAllowed } = composer;

  function openTemplatesScreen(): void {
    onClose();
    navigation.navigate('Templates');
  }

  return (
    <Sheet
      title={t(isFreeTextAllowed ? 'composer.templates' : 'composer.approvedTemplates')}
      isOpen={isOpen}
      onClose={onClose}
    >
      <View className="gap-2 px-3.5 pt-1">
        {templates.map((template) => (
          <TemplateOption
            key={template.id}
            composer={composer}
            template={template}
            previewLineCount={4}
            onChosen={onClose}
          />
        ))}
        {templates.length === 0 && (
          <Text color="muted" className="pb-2">
            {t(`composer.${isFreeTextAllowed ? 'noTemplates' : 'noApprovedTemplates'}.${role}`)}
          </Text>
        )}
        {role === 'admin' && (
          <Button
            variant={templates.length === 0 ? 'secondary' : 'link'}
            label={t('composer.manageTemplates')}
            onPress={openTemplatesScreen}
          />
        )}
      </View>
    </Sheet>
  );
}
