// The parts that need Reanimated, Gesture Handler or Skia: a third of the app's code, and none of it draws a tile.
// They are one module because Metro loads at start whatever two on-demand modules share.
export { DragArea } from './drag-area';
export { KeyboardWatch } from './keyboard-watch';
export { SheetPanel } from './sheet-panel';
export { SkiaDrawing } from './skia-drawing';
export { DragHandle, SortableFlow } from './sortable-flow';
