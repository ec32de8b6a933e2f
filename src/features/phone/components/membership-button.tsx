import type { ReactNode } from 'react';
import type { PhoneEntry } from '../phone-entries';
import { Button, closeSheet, DiscButton } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { useMembership } from '../use-membership';

/** Adds an entry to the phone's home, or removes it: as a disc in a row, or as a button in a sheet. */
export function MembershipButton({ entry, inSheet }: { entry: PhoneEntry; inSheet?: boolean }): ReactNode {
  const { t } = useWording();
  const { item, name, toggle } = useMembership(entry);
  const label = t(item ? 'phone.remove' : 'add.confirm');

  function toggleAndClose(): void {
    toggle();
    closeSheet();
  }

  return inSheet
    ? <Button kind={item ? 'danger' : 'primary'} label={label} onPress={toggleAndClose} className="grow" />
    : <DiscButton kind="link" glyph={item ? 'check-circle' : 'plus-circle-outline'} label={`${label}, ${name}`} onPress={toggle} />;
}
