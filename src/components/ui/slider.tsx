import type { ReactNode } from 'react';
import type { Point } from './deferred/drag-area';
import type { Grid } from '@/lib/home/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { clamp, snap } from '@/lib/home/limits';
import { DragSurface } from './drag-surface';
import { gradient } from './gradient';
import { Text } from './text';

const THUMB = 48;

/** A finger reaches the ends without leaving the track. */
const END_ZONE = 8;

type Props = {
  label: string;
  value: number | undefined;
  grid: Grid;
  describe: (value: number) => string;
  /** One colour fills the track up to the thumb. Several colour all of it. */
  colours: string[];
  onMove?: (value: number) => void;
  onCommit: (value: number, dragged: boolean) => void;
};

export function Slider({ label, value, grid, describe, colours, onMove, onCommit }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  // While a finger holds the thumb, nothing else moves it.
  const [held, setHeld] = useState<number>();
  const { min, max, step } = grid;
  const shown = held ?? value;
  const share = clamp(((shown ?? min) - min) / (max - min || 1), 0, 1);
  const text = shown === undefined ? '—' : describe(shown);

  function onPoint({ x }: Point, done: boolean): void {
    const next = x <= END_ZONE ? min : x >= width - END_ZONE ? max : snap(min + x / width * (max - min), grid);
    setHeld(done ? undefined : next);
    if (done)
      onCommit(next, held !== undefined);
    else if (next !== held)
      onMove?.(next);
  }

  const stride = Math.max(step, (max - min) / 20);
  const strides: Record<string, number> = { increment: stride, decrement: -stride, ArrowRight: step, ArrowUp: step, ArrowLeft: -step, ArrowDown: -step, PageUp: stride, PageDown: -stride, Home: min - max, End: max - min };
  function nudge(key: string): void {
    if (strides[key])
      onCommit(snap((shown ?? min) + strides[key], grid), false);
  }

  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row justify-between">
        <Text type="label" tone="muted">{label}</Text>
        <Text type="name">{text}</Text>
      </View>
      <DragSurface horizontal onPoint={onPoint} onCancel={() => setHeld(undefined)}>
        <View
          accessible
          focusable
          role="slider"
          aria-label={label}
          aria-valuemin={Math.round(min)}
          aria-valuemax={Math.round(max)}
          aria-valuenow={Math.round(shown ?? min)}
          aria-valuetext={text}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={event => nudge(event.nativeEvent.actionName)}
          {...{ onKeyDown: (event: { key: string }) => nudge(event.key) }}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          className="h-12 overflow-hidden rounded-full bg-well"
          style={colours.length > 1 ? gradient(`linear-gradient(to right, ${colours.join(', ')})`) : undefined}
        >
          <View
            className="pointer-events-none h-12 items-end justify-center rounded-full px-1"
            style={{ width: THUMB + share * Math.max(0, width - THUMB), backgroundColor: colours.length === 1 && share > 0 ? colours[0] : undefined }}
          >
            <View className="size-10 rounded-full bg-white shadow-md" />
          </View>
        </View>
      </DragSurface>
    </View>
  );
}
