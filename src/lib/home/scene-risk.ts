import type { RawAction } from './driver';
import { characteristicType as hap, serviceType, shortType } from './hap-types';

/** Why a scene must be confirmed before it runs. */
export type SceneRisk = 'unlock' | 'disarm' | 'open' | 'unreadable';

// Each test lists the safe values, so that a value we don't understand counts as a risk.
export function riskOf({ serviceType: service, characteristicType, value }: RawAction): SceneRisk | undefined {
  if (service === undefined || characteristicType === undefined || value === undefined || value === null)
    return 'unreadable';

  switch (shortType(characteristicType)) {
    case hap.lockTarget:
      return value === 1 ? undefined : 'unlock';
    case hap.alarmTarget:
      return value === 0 || value === 1 || value === 2 ? undefined : 'disarm';
    case hap.doorTarget:
      return value === 1 ? undefined : 'open';
    case hap.targetPosition:
      return shortType(service) === serviceType.door && value !== 0 ? 'open' : undefined;
    default:
      return undefined;
  }
}
