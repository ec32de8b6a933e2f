import { useWording } from '@/lib/i18n';
import { showToast } from './toast';

/** Says that something was removed, with a button that brings it back. */
export function offerUndo(name: string, undo: () => void): void {
  const { t } = useWording.getState();
  showToast(t('common.removed', { name }), { label: t('common.undo'), onPress: undo });
}
