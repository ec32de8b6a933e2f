import type { TypeRules } from '@/lib/home/type-rules';
import type { AlarmMode } from '@/types/accessory';
import { choice } from '@/lib/home/codecs';
import { independentWrites, never, nothingImplied } from '@/lib/home/type-rules';

/** In the order of HomeKit's numbers. */
export const alarmModes: AlarmMode[] = ['home', 'away', 'night', 'disarmed'];

export const alarmRules: TypeRules = {
  services: [{ type: '7E', variant: null, codecs: { 66: choice('alarmState', [...alarmModes, 'triggered']), 67: choice('alarmTarget', alarmModes) } }],
  risk: (_characteristic, mode) => mode === 'home' || mode === 'away' || mode === 'night' ? undefined : 'disarm',
  stale: ['alarmState'],
  writes: independentWrites,
  travel: {
    state: 'alarmState',
    target: 'alarmTarget',
    stop: null,
    deadlineMs: 120_000,
    hasArrived: ({ alarmState }, target) => alarmState === target,
    hasHalted: () => false,
    headingOf: never,
    tellsOfMiss: true,
  },
  implied: nothingImplied,
  attention: ({ alarmState }) => alarmState === 'triggered' ? 'emergency' : undefined,
};
