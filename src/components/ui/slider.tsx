import type { ReactNode } from 'react';
import type { Point } from './deferred/drag-area';
import type { Grid } from '@/lib/home/limits';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { clamp, snap } from '@/lib/home/limits';
import { DragSurface } from './drag-surface';
import { gradient } from './gradient';
import { Text } from './text';
import { reportActivity } from './touch/activity';

const THUMB = 48;

type Props = {
  label: string;
  value: number | undefined;
  /** Shown and spoken while there is no value. */
  noValue?: string;
  grid: Grid;
  describe: (value: number) => string;
  /** One colour fills the track up to the thumb. Several colour all of it. */
  colours: string[];
  onMove?: (value: number) => void;
  onCommit: (value: number, dragged: boolean) => void;
};

/** How far each of a screen reader's actions and a keyboard's keys moves the value. */
function stridesOn({ min, max, step }: Grid): Record<string, number | undefined> {
  const stride = Math.max(step, (max - min) / 20);
  return {
    increment: stride,
    decrement: -stride,
    ArrowRight: step,
    ArrowUp: step,
    ArrowLeft: -step,
    ArrowDown: -step,
    PageUp: stride,
    PageDown: -stride,
    Home: min - max,
    End: max - min,
  };
}

export function Slider({ label, value, noValue = '—', grid, describe, colours, onMove, onCommit }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  // While a finger holds the thumb, nothing else moves it.
  const [held, setHeld] = useState<number>();
  const { min, max } = grid;
  const shown = held ?? value;
  const share = clamp(((shown ?? min) - min) / (max - min || 1), 0, 1);
  const text = shown === undefined ? noValue : describe(shown);

  // The thumb's centre travels between two half thumbs from the track's ends.
  const travel = Math.max(1, width - THUMB);
  const centre = THUMB / 2 + share * travel;
  /** How far from its centre the finger took hold of the thumb, if it came down on it. */
  const gripRef = useRef<number>(undefined);

  function onGrab({ x }: Point): void {
    const onThumb = shown !== undefined && Math.abs(x - centre) <= THUMB / 2;
    gripRef.current = onThumb ? x - centre : undefined;
  }

  function onPoint({ x }: Point, done: boolean): void {
    const tappedThumb = done && held === undefined && gripRef.current !== undefined;
    if (tappedThumb)
      return;
    const reached = (x - (gripRef.current ?? 0) - THUMB / 2) / travel;
    const next = snap(min + reached * (max - min), grid);
    setHeld(done ? undefined : next);
    if (done)
      onCommit(next, held !== undefined);
    else if (next !== held)
      onMove?.(next);
  }

  function nudge(key: string): void {
    const stride = stridesOn(grid)[key];
    reportActivity('key');
    if (stride)
      onCommit(snap((shown ?? min) + stride, grid), false);
  }

  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row justify-between">
        <Text type="label" tone="muted">{label}</Text>
        <Text type="name">{text}</Text>
      </View>
      <DragSurface horizontal onGrab={onGrab} onPoint={onPoint} onCancel={() => setHeld(undefined)}>
        <View
          accessible
          focusable
          // `role="slider"` would not make it adjustable on iOS.
          accessibilityRole="adjustable"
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
            style={{ width: centre + THUMB / 2, backgroundColor: colours.length === 1 && share > 0 ? colours[0] : undefined }}
          >
            {shown !== undefined && <View className="size-10 rounded-full bg-white shadow-md" />}
          </View>
        </View>
      </DragSurface>
    </View>
  );
}
