import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

interface FormChoiceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: { value: string; label: string }[];
}

/** A row of chips bound to a react-hook-form field. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FormChoiceFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });

  return (
    <View role="radiogroup" aria-label={label} className="-mb-1.5">
      <Text variant="control" weight="semibold" color="muted" className="px-0.5">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            icon={option.value === field.value ? Check : undefined}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
