import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import { View } from 'react-native';
import { Segmented, Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';
import { SpeedSlider } from '../../common/speed-slider';
import { Readings } from './readings';
import { activeSetpoints, modeChoices, modeOf } from './setpoints';
import { StepButton } from './step-button';

const modeGlyphs = { off: 'power', heat: 'fire', cool: 'snowflake', auto: 'thermostat-auto' } as const;

export function ThermostatDetails({ accessory }: ControlProps): ReactNode {
  const { t, degrees } = useWording();
  const setpoints = activeSetpoints(accessory);
  const choices = modeChoices(accessory);
  return (
    <>
      {setpoints.map((setpoint) => {
        const label = t(`control.${setpoint}`);
        const step = { accessory, setpoint, name: label, big: true };
        return (
          <View key={setpoint} className="flex-row items-center justify-center gap-2">
            <StepButton {...step} direction={-1} />
            <View accessible aria-live="polite" className="max-w-56 flex-1 items-center">
              <Text type="small" tone="muted">{label}</Text>
              <Text type="numeral" numberOfLines={1} adjustsFontSizeToFit className="max-sm:text-display">{degrees(accessory.characteristics[setpoint])}</Text>
            </View>
            <StepButton {...step} direction={1} />
          </View>
        );
      })}
      {choices.length > 0 && (
        <Segmented
          commands
          label={t('control.mode')}
          segments={choices.map(({ mode }) => ({ value: mode, label: t(`mode.${mode}`), glyph: modeGlyphs[mode] }))}
          value={modeOf(accessory)}
          onChange={mode => sendCommand(accessory.id, choices.find(choice => choice.mode === mode)?.changes ?? {})}
        />
      )}
      <SpeedSlider accessory={accessory} />
      <Readings accessory={accessory} />
    </>
  );
}
