import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../ui/Avatar';

/** The assignee's initial, or a dashed circle when `name` is null. */
export function AssigneeAvatar({
  name,
  size,
}: {
  name: string | null;
  size: number;
}): ReactElement {
  if (name !== null) {
    return <Avatar name={name} size={size} />;
  }
  return (
    <View
      className="rounded-full border-[1.5px] border-dashed border-muted opacity-70"
      style={{ width: size, height: size }}
    />
  );
}
