import type { Outcome } from '@/stores/live';
import { listNames, showNamed, showToast } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { displayName } from '@/stores/layout/customization';
import { lookOf } from './look-of';

/** Puts what the engine reports into a toast. */
export function presentOutcome(outcome: Outcome): void {
  const wording = useWording.getState();
  const { t } = wording;
  switch (outcome.type) {
    case 'writeFailed':
      return showNamed('unreachable', displayName(outcome.accessory), names => t('toast.unreachable', { count: names.length, name: listNames(names) }));
    case 'missedTarget': {
      const { accessory, sentTo } = outcome;
      const missed = t('toast.missed', { name: displayName(accessory), context: String(sentTo) });
      return showToast(`${missed} ${t('toast.reports', { status: lookOf(accessory, wording).status })}`);
    }
    case 'sceneNotSent':
      return showToast(t('toast.sceneFailed', { name: displayName(outcome.scene) }));
    case 'sceneIncomplete':
      return showToast(t('toast.sceneIncomplete', { name: displayName(outcome.scene) }));
    case 'questionWithdrawn':
      return showToast(t('toast.withdrawn', { name: displayName(outcome.subject) }));
  }
}
