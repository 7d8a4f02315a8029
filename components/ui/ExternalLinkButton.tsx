import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { showErrorToast } from '@/stores/toastStore';

import { Button } from './Button';

export function ExternalLinkButton({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <Button
      variant="secondary"
      icon={ExternalLink}
      label={label}
      onPress={() => void openURL(url).catch(showErrorToast)}
    />
  );
}
