import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import { View } from 'react-native';
import { accents, Button, DiscButton, Slider } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';
import { percent } from '../../common/look';
import { CurtainPicture } from './curtain-picture';
import { TiltSlider } from './tilt-slider';

export function CurtainDetails({ accessory }: ControlProps): ReactNode {
  const { t } = useWording();
  const { id, travelling, characteristics: { position, targetPosition }, limits } = accessory;
  const moveTo = (target: number): void => sendCommand(id, { targetPosition: target });
  return (
    <>
      {position !== undefined && <CurtainPicture position={position} />}
      {limits.targetPosition?.writable && (
        <>
          <Slider label={t('control.position')} value={travelling ? targetPosition : position} grid={limits.targetPosition} describe={percent} colours={[accents.blue]} onCommit={moveTo} />
          <View className="flex-row flex-wrap gap-2">
            <Button label={t('action.close')} glyph="arrow-collapse-horizontal" onPress={() => moveTo(0)} className="grow" />
            {limits.hold?.writable && <Button label={t('action.stop')} glyph="stop" onPress={() => sendCommand(id, { hold: true })} className="grow" />}
            <Button label={t('action.open')} glyph="arrow-expand-horizontal" onPress={() => moveTo(100)} className="grow" />
          </View>
        </>
      )}
      <TiltSlider accessory={accessory} />
    </>
  );
}

export function QuickStop({ accessory, name }: ControlProps & { name: string }): ReactNode {
  const { t } = useWording();
  return <DiscButton glyph="stop" label={`${t('action.stop')}, ${name}`} onPress={() => sendCommand(accessory.id, { hold: true })} />;
}
