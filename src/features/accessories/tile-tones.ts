import type { Surface } from './look-of';
import type { Tone } from '@/components/ui';

/** The colours of a tile's name, and of its lesser text. */
export const tileTones: Record<Surface, { strong: Tone; weak: Tone }> = {
  normal: { strong: 'ink', weak: 'muted' },
  dormant: { strong: 'muted', weak: 'muted' },
  open: { strong: 'onInk', weak: 'onInk' },
  emergency: { strong: 'onPicture', weak: 'onPicture' },
};
