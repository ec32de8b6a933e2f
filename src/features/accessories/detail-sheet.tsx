import type { ReactNode } from 'react';
import { Button, Sheet, Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { useCustomization } from '@/stores/layout/customization';
import { useLiveAccessory, useWatch } from '@/stores/live';
import { parentLabel } from '@/types/accessory';
import { accessoryTypes } from './accessory-types';
import { joined, percent } from './common/look';
import { StateHeader } from './common/state-header';
import { lookOf } from './look-of';

type Props = { id: string; onCustomize?: () => void; extraButton?: ReactNode };

/** An accessory's full controls, on the tablet and the phone. */
export function DetailSheet({ id, onCustomize, extraButton }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const accessory = useLiveAccessory(id);
  const customization = useCustomization(id);
  useWatch([id]);
  if (!accessory)
    return <Sheet title={t('state.removed')}><Text tone="muted">{t('control.removedHelp')}</Text></Sheet>;

  const name = customization?.customName || accessory.name;
  const look = lookOf(accessory, wording, customization?.iconKey);
  const { batteryLevel } = accessory.characteristics;
  const battery = batteryLevel === undefined ? look.flag : joined(look.flag ?? t('control.battery'), percent(batteryLevel));
  const { Details } = accessoryTypes[accessory.category];
  return (
    <Sheet
      title={name}
      header={<StateHeader name={name} status={joined(look.status, accessory.roomName, parentLabel(accessory))} tone={look.tone} icon={look.icon} />}
      footer={(
        <>
          {onCustomize && <Button label={t('editor.title')} glyph="pencil-outline" onPress={onCustomize} className="grow" />}
          {extraButton}
        </>
      )}
    >
      <Details accessory={accessory} />
      {battery && <Text type="small" tone={look.flag ? 'heat' : 'muted'}>{battery}</Text>}
      {look.silent && <Text type="note" tone="muted">{t('control.silentHelp')}</Text>}
    </Sheet>
  );
}
