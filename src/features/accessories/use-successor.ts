import type { Accessory } from '@/types/accessory';
import type { LastKnown } from '@/types/layout';
import { useConnection } from '@/stores/connection-store';
import { isSameAs } from '@/stores/layout/placement';

/** Pairing a device again gives it a new id. This finds it, if exactly one unshown accessory matches. */
export function useSuccessor(lastKnown: LastKnown | undefined, shownIds: (string | undefined)[]): Accessory | undefined {
  const matches = useConnection(({ accessories }) => accessories).filter(accessory => isSameAs(lastKnown, accessory) && !shownIds.includes(accessory.id));
  return matches.length === 1 ? matches[0] : undefined;
}
