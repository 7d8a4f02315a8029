import type { UseQueryResult } from '@tanstack/react-query';

import type { Template } from '@/domain/models/template';
import { CACHED_TEMPLATES } from '@/services/cache/documents';

import { useCachedDocument } from './useCachedDocument';

/** The templates of both channels, in any approval state. */
export function useTemplates(): UseQueryResult<Template[] | null> {
  return useCachedDocument(CACHED_TEMPLATES);
}
