import type { RefObject } from 'react';

import {
  ComposerControlsContext,
  type ComposerControls,
} from '@/providers/ComposerControlsContext';

import { useRequiredContext } from '../useRequiredContext';

export function useComposerControls(): RefObject<ComposerControls | null> {
  return useRequiredContext(ComposerControlsContext, 'ComposerControlsContext');
}
