import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { findSlashTemplates } from '@/hooks/composer/templateActions';
import type { ComposerState } from '@/hooks/composer/useComposer';

import { TemplateOption } from './TemplateOption';

/** The templates that match a draft which starts with "/". */
export function TemplateSuggestions({
  composer,
}: {
  composer: ComposerState;
}): ReactElement | null {
  const templates = findSlashTemplates(composer);

  if (templates.length === 0) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="max-h-52 grow-0"
      contentContainerClassName="gap-1.5 pb-1"
    >
      {templates.map((template) => (
        <TemplateOption
          key={template.id}
          composer={composer}
          template={template}
          previewLineCount={1}
        />
      ))}
    </ScrollView>
  );
}
