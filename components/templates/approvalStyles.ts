import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';

import type { Template } from '@/domain/models/template';
import type { Tone } from '@/lib/tokens';

import type { IconSource } from '../ui/Icon';

export const APPROVAL_STYLES: Record<Template['approval'], { tone: Tone; icon: IconSource }> = {
  draft: { tone: 'neutral', icon: Pencil },
  pending: { tone: 'warning', icon: Clock },
  approved: { tone: 'accent', icon: Check },
  rejected: { tone: 'error', icon: CircleAlert },
};
