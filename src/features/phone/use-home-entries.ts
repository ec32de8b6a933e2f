import type { PhoneEntry } from './phone-entries';
import { useConnection } from '@/stores/connection-store';
import { homeEntries } from './phone-entries';

export function useHomeEntries(): PhoneEntry[] {
  const { accessories, scenes } = useConnection();
  return homeEntries(accessories, scenes);
}
