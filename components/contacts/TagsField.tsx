import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ContactFormApi } from '@/hooks/contacts/useContactForm';
import { listTags } from '@/lib/contactForm';
import { getFieldErrorText } from '@/lib/i18n';

import { Chip } from '../ui/Chip';
import { TextField } from '../ui/TextField';

/** A comma or the return key finishes a tag. An unfinished one is saved too. */
export function TagsField({ form }: { form: ContactFormApi }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'tags' });

  function changeText(text: string): void {
    const finishedLength = text.lastIndexOf(',') + 1;
    onChange({
      tags: listTags({ tags: value.tags, text: text.slice(0, finishedLength) }),
      text: text.slice(finishedLength).trimStart(),
    });
  }

  function removeTag(removedTag: string): void {
    onChange({ ...value, tags: value.tags.filter((tag) => tag !== removedTag) });
  }

  return (
    <View className="gap-1">
      <TextField
        ref={ref}
        label={t('contacts.form.tags')}
        placeholder={t('contacts.form.tagsPlaceholder')}
        icon={Tag}
        value={value.text}
        error={error && getFieldErrorText(error.message)}
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior={value.text === '' ? 'blurAndSubmit' : 'submit'}
        onChangeText={changeText}
        onBlur={onBlur}
        onSubmitEditing={() => onChange({ tags: listTags(value), text: '' })}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {value.tags.map((tag) => (
          <Chip
            key={tag}
            isSelected
            icon={X}
            label={tag}
            accessibilityLabel={t('contacts.form.remove', { label: tag })}
            onPress={() => removeTag(tag)}
          />
        ))}
      </View>
    </View>
  );
}
