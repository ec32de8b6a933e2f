import type { ReactNode } from 'react';
import { DiscButton } from '@/components/ui';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { useWording } from '@/lib/i18n';
import { sendCommand, useLiveAccessory, useWatch } from '@/stores/live';

/** Switches the real light, switch or fan, to see which one it is. Other accessories get none. */
export function PowerButton({ id }: { id: string }): ReactNode {
  const { t } = useWording();
  const accessory = useLiveAccessory(id);
  useWatch([id]);
  if (!accessory?.limits.on?.writable)
    return null;
  const { section } = accessoryTypes[accessory.category];
  const on = accessory.characteristics.on === true;
  const label = `${t(on ? 'action.turnOff' : 'action.turnOn')}, ${accessory.name}`;
  return (section === 'lights' || section === 'switches') && (
    <DiscButton repeats kind={on ? 'primary' : 'secondary'} glyph="power" label={label} onPress={() => sendCommand(id, { on: !on })} />
  );
}
