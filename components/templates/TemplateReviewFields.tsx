import Languages from 'lucide-react-native/icons/languages';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TemplateFields } from '@/domain/callables/templates';
import { templateCategorySchema } from '@/domain/models/template';
import { TEMPLATE_LANGUAGES } from '@/lib/formatTemplates';

import { FormSection } from './FormSection';
import type { IconSource } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface ChoiceRowProps {
  control: Control<TemplateFields>;
  name: 'language' | 'category';
  icon: IconSource;
  options: { value: string; label: string; description?: string }[];
}

function ChoiceRow({ control, name, icon, options }: ChoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`templates.review.${name}`);

  function selectValue(value: string): void {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        hasChevron
        icon={icon}
        title={title}
        subtitle={options.find(({ value }) => value === field.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {options.map(({ value, label, description }) => (
          <ListRow
            key={value}
            title={label}
            subtitle={description}
            isSelected={value === field.value}
            onPress={() => selectValue(value)}
          />
        ))}
      </Sheet>
    </>
  );
}

/** The two settings that WhatsApp fixes at a template's first submission. */
export function TemplateReviewFields({
  control,
}: {
  control: Control<TemplateFields>;
}): ReactElement {
  const { t } = useTranslation();
  const languages = TEMPLATE_LANGUAGES.map((value) => ({
    value,
    label: t(`templates.languages.${value}`),
  }));
  const categories = templateCategorySchema.options.map((value) => ({
    value,
    label: t(`templates.categories.${value}.label`),
    description: t(`templates.categories.${value}.description`),
  }));

  return (
    <FormSection label={t('templates.review.label')} hint={t('templates.review.hint')}>
      <ListGroup>
        <ChoiceRow control={control} name="language" icon={Languages} options={languages} />
        <ChoiceRow control={control} name="category" icon={Tag} options={categories} />
      </ListGroup>
    </FormSection>
  );
}
