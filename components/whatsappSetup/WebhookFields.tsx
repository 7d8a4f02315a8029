import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../ui/Badge';

/** Meta's dashboard lists the fields under these names in every language. */
const FIELD_NAMES = ['messages', 'message_template_status_update'];

export function WebhookFields(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {FIELD_NAMES.map((name) => (
        <Badge key={name} label={name} />
      ))}
    </View>
  );
}
