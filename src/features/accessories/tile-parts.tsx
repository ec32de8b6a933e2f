import type { ReactNode } from 'react';
import type { FullLook, Surface } from './look-of';
import type { Tone } from '@/components/ui';
import { Glyph, Text, Touchable } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { tileTones } from './tile-tones';

const isSolid = (surface: Surface): boolean => surface === 'open' || surface === 'emergency';

/** The top right of a tile: a reading, or a picture of what a tap does. The tile itself takes the touch. */
export function TileCorner({ look: { action, figure, surface } }: { look: FullLook }): ReactNode {
  if (figure?.place === 'corner')
    return <Text type="display" numberOfLines={1} className="absolute top-3 right-3">{figure.value}</Text>;
  if (!action || surface === 'dormant')
    return null;
  const pill = `absolute top-3 right-3 rounded-full native:overflow-hidden ${action.lit ? 'bg-lime' : isSolid(surface) ? 'bg-tile' : 'bg-well'}`;
  return action.glyph
    ? <Glyph name={action.glyph} size={22} tone={action.lit ? 'onAccent' : 'ink'} className={`w-9 py-1.75 ${pill}`} />
    : <Text aria-hidden type={action.label.length > 8 ? 'captionStrong' : 'smallStrong'} className={`px-2.5 py-2.25 ${pill}`}>{action.label}</Text>;
}

/** `inset` keeps it clear of the details button. */
export function TileState({ look: { status, figure, tone, surface }, inset }: { look: FullLook; inset: boolean }): ReactNode {
  const solid = isSolid(surface);
  const shade = solid ? tileTones[surface].strong : tone ?? 'muted';
  const clear = inset ? 'pr-5' : '';
  if (solid)
    return <Text type={status.split(' ').some(word => word.length > 10) || status.length > 16 ? 'name' : 'alert'} tone={shade} className={clear}>{status}</Text>;
  if (figure?.place === 'line') {
    return (
      <Text type="title" className={clear}>
        {figure.value}
        <Text type="small" tone={shade}>{` ${figure.note.replaceAll(' ', '\u00A0')}`}</Text>
      </Text>
    );
  }
  return <Text type="label" tone={shade} className={clear}>{figure?.note ?? status}</Text>;
}

export function DetailsButton({ name, tone, onPress }: { name: string; tone: Tone; onPress: () => void }): ReactNode {
  const { t } = useWording();
  return (
    <Touchable
      role="button"
      aria-label={t('action.details', { name })}
      onPress={onPress}
      className="absolute right-0 bottom-0 size-11 items-center justify-center active:opacity-60 web:-outline-offset-2"
    >
      <Glyph name="chevron-up" size={20} tone={tone} />
    </Touchable>
  );
}
