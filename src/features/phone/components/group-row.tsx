import type { ReactNode } from 'react';
import type { EntryRowProps } from './row-mode';
import { Banner, openSheet } from '@/components/ui';
import { StateRow } from '@/features/accessories/state-row';
import { useWording } from '@/lib/i18n';
import { deleteLightGroup, useLightGroups } from '@/stores/layout/phone-store';
import { MIN_GROUP_SIZE } from '@/types/layout';
import { commandAll, describeGroup, useMembers } from '../light-group';
import { useMembership } from '../use-membership';
import { GroupSheet } from './group-sheet';

export function GroupRow({ entry }: EntryRowProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const group = useLightGroups(groups => groups.find(({ id }) => id === entry.targetId));
  const { item } = useMembership(entry);
  const members = useMembers(group);
  if (!group || !item)
    return null;
  // Nothing is deleted before the user has seen this, and it goes by itself if the lights return.
  if (members.length < MIN_GROUP_SIZE)
    return <Banner text={t('group.dissolving', { name: group.name })} action={{ label: t('common.ok'), onPress: () => deleteLightGroup(item) }} />;
  return (
    <StateRow
      testID={`group:${group.id}`}
      title={group.name}
      look={describeGroup(members, wording, item.iconKey)}
      onPress={() => openSheet(<GroupSheet group={group} item={item} />)}
      onAct={changes => commandAll(members, changes)}
    />
  );
}
