import type { Action } from '@/components/ui';
import type { Widget } from '@/types/layout';

/** The props of a tile that stands for no accessory. A long-press on it opens the editor. */
export type PlainTileProps = { widget: Widget; testID?: string; customize?: Action };
