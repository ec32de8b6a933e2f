import type { Outcome } from '@/stores/live';
import { showToast } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { displayName } from '@/stores/layout/customization';
import { lookOf } from './look-of';

/** Puts what the engine reports into a toast. */
export function presentOutcome(outcome: Outcome): void {
  const wording = useWording.getState();
  const { t } = wording;
  switch (outcome.type) {
    case 'writeFailed':
      return void showToast(t('toast.unreachable', { name: displayName(outcome.accessory) }));
    case 'missedTarget': {
      const { accessory, sentTo } = outcome;
      const missed = t('toast.missed', { name: displayName(accessory), context: String(sentTo) });
      return void showToast(`${missed} ${t('toast.reports', { status: lookOf(accessory, wording).status })}`);
    }
    case 'sceneNotSent':
      return void showToast(t('toast.sceneFailed', { name: displayName(outcome.scene) }));
    case 'sceneIncomplete':
      return void showToast(t('toast.sceneIncomplete', { name: displayName(outcome.scene) }));
    case 'questionWithdrawn':
      return void showToast(t('toast.withdrawn', { name: displayName(outcome.subject) }));
  }
}
