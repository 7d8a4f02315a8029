import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SUBJECT_LENGTH } from '@/domain/rules/sendValidation';
import { FONT_FAMILIES, TEXT_STYLES } from '@/lib/tokens';

import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

export function SubjectField({
  subject,
  onChange,
}: {
  subject: string;
  onChange: (subject: string) => void;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="mx-4 flex-row items-center gap-2 border-b border-border">
      <Text aria-hidden variant="control" weight="regular" color="muted">
        {t('composer.subject')}
      </Text>
      <TextInput
        aria-label={t('composer.subject')}
        value={subject}
        onChangeText={onChange}
        maxLength={MAX_SUBJECT_LENGTH}
        enterKeyHint="done"
        className="min-h-touch flex-1"
        style={{ fontFamily: FONT_FAMILIES.medium, fontSize: TEXT_STYLES.body.fontSize }}
      />
    </View>
  );
}
