import type { ReactNode } from 'react';
import type { GlyphName } from '@/lib/icons/glyphs';
import { View } from 'react-native';
import { Button } from './button';
import { Glyph } from './glyph';
import { Text } from './text';

export type Action = { label: string; onPress: () => void };

type Props = { glyph: GlyphName; title: string; text?: string; action?: Action; children?: ReactNode };

/** An empty, loading or blocked state, which says what to do next. */
export function Message({ glyph, title, text, action, children }: Props): ReactNode {
  return (
    <View className="w-full max-w-md grow items-center justify-center gap-3 self-center py-8">
      <View className="mb-2 size-20 items-center justify-center rounded-3xl bg-tile">
        <Glyph name={glyph} size={44} tone="good" />
      </View>
      <Text role="heading" aria-level={2} type="title" className="text-center">{title}</Text>
      {text ? <Text tone="muted" className="text-center">{text}</Text> : null}
      {children}
      {action && <Button kind="primary" className="mt-3 min-w-48" {...action} />}
    </View>
  );
}

/** A notice above a screen's content, which stays until it is dealt with. */
export function Banner({ text, action }: { text: string; action: Action }): ReactNode {
  return (
    <View role="status" className="mb-3 flex-row flex-wrap items-center justify-end gap-x-3 rounded-2xl bg-tile py-2 pr-2 pl-4">
      <Glyph name="alert-circle-outline" tone="danger" />
      <Text className="w-44 grow">{text}</Text>
      <Button kind="link" {...action} />
    </View>
  );
}
