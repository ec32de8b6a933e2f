import type { ReactNode } from 'react';
import { memo } from 'react';
import { View } from 'react-native';
import { Glyph, Heading, Touchable } from '@/components/ui';
import { iconForms } from '@/lib/icons/icon-forms';

/** What every grid of the picker shares. */
export type IconChoice = {
  columns: number;
  labelOf: (key: string) => string;
  selectedKey: string | undefined;
  onPick: (key: string) => void;
};

type CellProps = Pick<IconChoice, 'columns' | 'onPick'> & { iconKey: string; label: string; selected: boolean };

const IconCell = memo(({ iconKey, label, selected, columns, onPick }: CellProps): ReactNode => {
  const forms = iconForms(iconKey);
  return forms && (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPick(iconKey)}
      className="h-16 p-1 active:opacity-60"
      style={{ width: `${100 / columns}%` }}
    >
      <Glyph
        name={forms.padlock ? forms.resting : forms.active}
        size={30}
        tone={selected ? 'good' : 'ink'}
        className={`native:overflow-hidden rounded-xl border-2 py-2.75 ${selected ? 'border-good bg-mint' : 'border-well bg-well'}`}
      />
    </Touchable>
  );
});

type Props = {
  title: string;
  /** A later row of a group, which shows no heading. */
  continued?: boolean;
  keys: string[];
  choice: IconChoice;
};

export function IconGrid({ title, continued, keys, choice: { columns, labelOf, selectedKey, onPick } }: Props): ReactNode {
  return (
    <>
      {!continued && <Heading className="px-1 pt-2 pb-1">{title}</Heading>}
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap">
        {keys.map((key, place) => (
          // eslint-disable-next-line react/no-array-index-key -- a keystroke or a scroll then redraws the cells, and rebuilds none
          <IconCell key={place} iconKey={key} label={labelOf(key)} selected={key === selectedKey} columns={columns} onPick={onPick} />
        ))}
      </View>
    </>
  );
}
