import { useWindowDimensions } from 'react-native';
import { useSheetRoom } from '@/components/ui';

const TALL = 680;
const OFFERS = 420;
const LOW = 380;
const SLIT = 280;
const TWO_COLUMN_WIDTH = 640;

export type EditorShape = {
  /** The preview fits above the fields. */
  tall: boolean;
  /** The preview, or a list of choices, stands beside the fields. */
  columns: boolean;
  /** The name offers fit under the name. */
  offersBelow: boolean;
  /** A tablet with its keyboard up, or a phone on its side: the buttons move up into the header. */
  low: boolean;
  /** A phone on its side with its keyboard up: only the name and the icon search show, side by side. */
  slit: boolean;
};

/** How the editor fits the room that the window and the keyboard leave. */
export function useEditorShape(hasList: boolean): EditorShape {
  const room = useSheetRoom();
  const wide = useWindowDimensions().width >= TWO_COLUMN_WIDTH;
  const tall = room >= TALL;
  const columns = wide && (hasList || !tall);
  return { tall, columns, offersBelow: !columns && room >= OFFERS, low: wide && room < LOW, slit: wide && room < SLIT };
}
