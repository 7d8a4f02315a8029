import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useCopyText } from '@/hooks/useCopyText';

const BUBBLE_CLASS_NAMES = {
  inbound: 'rounded-bl-tail border-border bg-surface',
  outbound: 'rounded-br-tail border-panel bg-panel',
  note: 'rounded-br-tail border-warning-tint bg-warning-tint',
};

export type BubbleKind = keyof typeof BUBBLE_CLASS_NAMES;

/** The text colors inside each kind of bubble. */
export const BUBBLE_COLORS = {
  inbound: { text: 'text', muted: 'muted', link: 'email' },
  outbound: { text: 'on-panel', muted: 'on-panel-muted', link: 'on-panel' },
  note: { text: 'text', muted: 'warning', link: 'warning' },
} as const;

interface BubbleProps {
  kind: BubbleKind;
  /** What a long press copies. */
  text: string;
  /** Without it, the bubble is as wide as its content. */
  width?: number;
  children: ReactNode;
}

export function Bubble({ kind, text, width, children }: BubbleProps): ReactElement {
  const copyText = useCopyText();

  return (
    <View
      className={`w-[88%] max-w-[520px] ${kind === 'inbound' ? 'items-start' : 'items-end self-end'}`}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={text === '' ? undefined : () => copyText(text)}
        className={`max-w-full gap-1 rounded-bubble border px-3.5 py-2.5 active:opacity-80 ${BUBBLE_CLASS_NAMES[kind]}`}
        style={{ width }}
      >
        {children}
      </Pressable>
    </View>
  );
}
