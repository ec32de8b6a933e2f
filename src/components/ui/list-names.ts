import { useWording } from '@/lib/i18n';

const MOST_NAMED = 6;

/** "A, B and C", and "… and 4 more" for a long list. Hermes has no `Intl.ListFormat`. */
export function listNames(names: string[]): string {
  const { t } = useWording.getState();
  if (names.length <= 1)
    return names.join('');
  const leading = names.slice(0, Math.min(names.length, MOST_NAMED) - 1);
  const others = names.slice(leading.length);
  const last = others.length === 1 ? others[0] : t('common.more', { number: others.length });
  return t('common.and', { leading: leading.join(', '), last });
}
