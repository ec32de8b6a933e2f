import type { ReactNode } from 'react';
import type { Gesture } from '@/stores/live';
import { View } from 'react-native';
import { Button, Slider } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { percent } from '../../common/look';

const PRESETS = [10, 20, 40, 60, 80, 100];

type Props = { value: number | undefined; step: number; colour: string; onChange: (brightness: number, gesture: Gesture) => void };

export function Dimmer({ value, step, colour, onChange }: Props): ReactNode {
  const { t } = useWording();
  return (
    <View className="gap-3">
      <Slider
        label={t('control.brightness')}
        value={value}
        grid={{ min: 0, max: 100, step }}
        describe={percent}
        colours={[colour]}
        onMove={level => onChange(level, 'drag')}
        onCommit={(level, dragged) => onChange(level, dragged ? 'drop' : 'tap')}
      />
      <View className="flex-row flex-wrap gap-2">
        {PRESETS.map(level => <Button key={level} tight label={percent(level)} kind={level === value ? 'primary' : 'secondary'} onPress={() => onChange(level, 'tap')} className="grow basis-20 sm:basis-0" />)}
      </View>
    </View>
  );
}
