import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { AlarmDetails } from './alarm-details';
import { alarmRules } from './alarm-rules';
import { describeAlarm } from './describe-alarm';

export const alarmType: AccessoryType = {
  rules: alarmRules,
  keepsStateInTrouble: true,
  describe: describeAlarm,
  emblem: { glyph: 'shield-home-outline', accent: accents.red },
  icons: () => ['home-shield', 'shield', 'alarm-panel', 'siren', 'shield-check', 'night-shield', 'bell', 'motion-sensor'],
  Details: AlarmDetails,
  samples: [{ alarmState: 'away' }, { alarmState: 'disarmed' }],
};
