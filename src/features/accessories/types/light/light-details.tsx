import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import { accents, Slider } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';
import { PowerRow } from '../../common/power-row';
import { ColourWheel } from './colour-wheel';
import { Dimmer } from './dimmer';
import { lampColour, lampModeOf } from './lamp-colour';

const kelvin = (mired: number): string => `${Math.round(1e6 / mired / 50) * 50} K`;

export function LightDetails({ accessory }: ControlProps): ReactNode {
  const { t } = useWording();
  const { id, characteristics, limits } = accessory;
  const { on, brightness, hue, saturation, colorTemperature } = characteristics;
  const hasColour = limits.hue?.writable && limits.saturation?.writable;
  const unused = hasColour && limits.colorTemperature ? { colour: 'warmth', warmth: 'colour' }[lampModeOf(characteristics)] : undefined;
  return (
    <>
      <PowerRow accessory={accessory} />
      {limits.brightness?.writable && (
        <Dimmer
          value={on === false ? 0 : brightness}
          step={limits.brightness.step}
          colour={lampColour(characteristics)}
          onChange={(level, gesture) => sendCommand(id, { brightness: level }, gesture)}
        />
      )}
      {hasColour && (
        <ColourWheel
          value={hue === undefined || saturation === undefined ? undefined : { hue, saturation }}
          unused={unused === 'colour'}
          offersWarmWhite={!limits.colorTemperature?.writable}
          onChange={(colour, gesture) => sendCommand(id, colour, gesture)}
        />
      )}
      {limits.colorTemperature?.writable && (
        <Slider
          label={t('control.warmth')}
          value={unused === 'warmth' ? undefined : colorTemperature}
          noValue={unused === 'warmth' ? t('control.notInUse') : undefined}
          grid={limits.colorTemperature}
          describe={kelvin}
          colours={[accents.ice, '#fff6e0', accents.orange]}
          onMove={mired => sendCommand(id, { colorTemperature: mired }, 'drag')}
          onCommit={(mired, dragged) => sendCommand(id, { colorTemperature: mired }, dragged ? 'drop' : 'tap')}
        />
      )}
    </>
  );
}
