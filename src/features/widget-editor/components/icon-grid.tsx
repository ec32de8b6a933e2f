import type { ReactNode } from 'react';
import type { CatalogueIcon } from '@/lib/icons/catalogue';
import { memo } from 'react';
import { View } from 'react-native';
import { Glyph, Heading, Touchable } from '@/components/ui';
import { iconForms } from '@/lib/icons/icon-forms';

type CellProps = { icon: CatalogueIcon; selected: boolean; onPick: (key: string) => void };

const IconCell = memo(({ icon: { key, label }, selected, onPick }: CellProps): ReactNode => {
  const forms = iconForms(key);
  return forms && (
    <Touchable role="radio" aria-label={label} aria-checked={selected} onPress={() => onPick(key)} className="h-16 w-1/5 p-1 active:opacity-60 sm:w-1/8">
      <Glyph
        name={forms.padlock ? forms.resting : forms.active}
        size={30}
        tone={selected ? 'good' : 'ink'}
        className={`native:overflow-hidden rounded-xl border-2 py-2.75 ${selected ? 'border-good bg-mint' : 'border-well bg-well'}`}
      />
    </Touchable>
  );
});

type Props = Pick<CellProps, 'onPick'> & { title: string; icons: CatalogueIcon[]; selectedKey: string | undefined };

export function IconGrid({ title, icons, selectedKey, onPick }: Props): ReactNode {
  return (
    <View>
      <Heading className="px-1 pt-2 pb-1">{title}</Heading>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap">
        {/* eslint-disable-next-line react/no-array-index-key -- a keystroke then redraws the cells, and rebuilds none */}
        {icons.map((icon, place) => <IconCell key={place} icon={icon} selected={icon.key === selectedKey} onPick={onPick} />)}
      </View>
    </View>
  );
}
