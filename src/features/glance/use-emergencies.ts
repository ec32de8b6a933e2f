import { useShallow } from 'zustand/react/shallow';
import { attentionOf } from '@/features/accessories/look-of';
import { useLiveAccessories } from '@/stores/live';
import { usePlacedIds } from './use-placed-ids';

/** The accessories whose last word was an emergency, even if they have gone silent since. */
export function useEmergencies(): string[] {
  const ids = usePlacedIds();
  return useLiveAccessories(useShallow(accessories => ids.filter(id => accessories[id] && attentionOf(accessories[id]) === 'emergency')));
}
