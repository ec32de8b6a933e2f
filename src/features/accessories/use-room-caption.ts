import type { Widget } from '@/types/layout';
import { useMemo } from 'react';
import { foldText } from '@/lib/text/fold';
import { useWidgets } from '@/stores/layout/widget-store';

// Every tile asks, so the answer is kept for each list of widgets.
const answers = new WeakMap<Widget[], boolean>();

function spanRooms(widgets: Widget[]): boolean {
  const answer = answers.get(widgets) ?? new Set(widgets.flatMap(({ kind, lastKnown }) => kind === 'accessory' ? [lastKnown?.roomName] : [])).size > 1;
  answers.set(widgets, answer);
  return answer;
}

const spaced = (text: string): string => ` ${foldText(text).replace(/[\s\-_(/]+/g, ' ')}`;

/** A tile's room, unless its name already holds it or all tiles share one. "Garden" doesn't hold "Den". */
export function useRoomCaption(name: string, roomName: string): string | undefined {
  const told = useMemo(() => spaced(name).includes(spaced(roomName)), [name, roomName]);
  return useWidgets(spanRooms) && !told ? roomName : undefined;
}
