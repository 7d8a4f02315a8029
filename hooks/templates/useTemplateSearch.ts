import { useMemo, useState } from 'react';

import type { Template } from '@/domain/models/template';
import { foldText } from '@/domain/rules/search';

interface TemplateSearch {
  query: string;
  setQuery: (query: string) => void;
  /** Sorted by name. */
  matches: Template[];
}

export function useTemplateSearch(templates: Template[]): TemplateSearch {
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () =>
      [...templates]
        .sort((first, second) => first.name.localeCompare(second.name))
        .map((template) => ({
          template,
          searchText: foldText(`${template.name} ${template.body}`),
        })),
    [templates],
  );
  const terms = foldText(query).split(/\s+/);
  const matches = entries
    .filter(({ searchText }) => terms.every((term) => searchText.includes(term)))
    .map(({ template }) => template);

  return { query, setQuery, matches };
}
