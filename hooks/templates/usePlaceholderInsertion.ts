import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { TemplateFields } from '@/domain/callables/templates';

interface TextSelection {
  start: number;
  end: number;
}

interface PlaceholderInsertion {
  /** Replaces the body's selection, or appends while the field has not been focused. */
  insertPlaceholder: (name: string) => void;
  selectionProps: Pick<TextInputProps, 'selection' | 'onSelectionChange' | 'onChange'>;
}

export function usePlaceholderInsertion(form: UseFormReturn<TemplateFields>): PlaceholderInsertion {
  const selectionRef = useRef<TextSelection>(null);
  // Set only from an insertion until the next input: a controlled selection makes typing stutter.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  function insertPlaceholder(name: string): void {
    const body = form.getValues('body');
    const { start, end } = selectionRef.current ?? { start: body.length, end: body.length };
    const textBeforeCursor = `${body.slice(0, start)}{{${name}}}`;
    const cursor = { start: textBeforeCursor.length, end: textBeforeCursor.length };
    form.setValue('body', textBeforeCursor + body.slice(end), {
      shouldDirty: true,
      shouldValidate: form.getFieldState('body').invalid,
    });
    selectionRef.current = cursor;
    setForcedSelection(cursor);
    form.setFocus('body');
  }

  return {
    insertPlaceholder,
    selectionProps: {
      selection: forcedSelection,
      onChange: () => setForcedSelection(undefined),
      onSelectionChange: ({ nativeEvent }) => {
        selectionRef.current = nativeEvent.selection;
        setForcedSelection(undefined);
      },
    },
  };
}
