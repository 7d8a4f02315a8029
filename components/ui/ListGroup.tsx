import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

/** A card of `ListRow`s with dividers between them. */
export function ListGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="control" weight="semibold" color="muted" className="px-0.5">
          {title}
        </Text>
      )}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="mx-3.5 h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
