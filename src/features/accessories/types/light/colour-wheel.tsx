import type { ReactNode } from 'react';
import type { Point } from '@/components/ui';
import type { Gesture } from '@/stores/live';
import { colord } from 'colord';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { DragSurface, Drawing, gradient, Text, Touchable } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { joined } from '../../common/look';

const SIZE = 168;
const RADIUS = SIZE / 2;
const THUMB = 28;

// The swatches also serve those who can't drag on a wheel.
const swatches = {
  red: { hue: 0, saturation: 100 },
  orange: { hue: 28, saturation: 100 },
  yellow: { hue: 52, saturation: 90 },
  green: { hue: 120, saturation: 85 },
  teal: { hue: 175, saturation: 85 },
  blue: { hue: 225, saturation: 95 },
  purple: { hue: 275, saturation: 85 },
  pink: { hue: 325, saturation: 65 },
  white: { hue: 0, saturation: 0 },
  warmWhite: { hue: 32, saturation: 38 },
};

type Colour = { hue: number; saturation: number };

const paint = ({ hue, saturation }: Colour): string => colord({ h: hue, s: saturation, v: 100 }).toHex();

function colourAt({ x, y }: Point): Colour {
  const degrees = Math.atan2(y - RADIUS, x - RADIUS) * 180 / Math.PI;
  return { hue: (degrees + 360) % 360, saturation: Math.min(100, Math.hypot(x - RADIUS, y - RADIUS) / RADIUS * 100) };
}

function pointOf({ hue, saturation }: Colour): { left: number; top: number } {
  const reach = saturation / 100 * RADIUS;
  return { left: RADIUS - THUMB / 2 + reach * Math.cos(hue * Math.PI / 180), top: RADIUS - THUMB / 2 + reach * Math.sin(hue * Math.PI / 180) };
}

// Shows until a browser has loaded Skia, which draws over it. React Native has no conic gradients, and needs none.
const browserWheel = Platform.OS !== 'web' ? undefined : gradient('radial-gradient(closest-side, #fff, #fff0), conic-gradient(from 90deg, #f00, #ff0, #0f0, #0ff, #00f, #f0f, #f00)');

type Props = {
  value?: Colour;
  /** The lamp shows its warmth instead. */
  unused: boolean;
  /** For a lamp that has no warmth of its own. */
  offersWarmWhite: boolean;
  onChange: (colour: Colour, gesture: Gesture) => void;
};

export function ColourWheel({ value, unused, offersWarmWhite, onChange }: Props): ReactNode {
  const { t } = useWording();
  const [held, setHeld] = useState<Colour>();
  const shown = held ?? (unused ? undefined : value);
  const names = (Object.keys(swatches) as (keyof typeof swatches)[]).filter(name => offersWarmWhite || name !== 'warmWhite');

  function onPoint(point: Point, done: boolean): void {
    setHeld(done ? undefined : colourAt(point));
    onChange(colourAt(point), !done ? 'drag' : held ? 'drop' : 'tap');
  }

  return (
    <View className="flex-row flex-wrap items-center justify-evenly gap-x-2 gap-y-4 py-2">
      <DragSurface onPoint={onPoint} onCancel={() => setHeld(undefined)}>
        <View testID="colour-wheel" accessible role="img" aria-label={joined(t('control.colourWheel'), unused && t('control.notInUse'))} className="rounded-full" style={[{ width: SIZE, height: SIZE }, browserWheel]}>
          <Drawing kind="hues" size={SIZE} />
          {unused && !held && (
            <View className="pointer-events-none absolute inset-0 items-center justify-center rounded-full bg-white/60">
              <Text type="smallStrong" tone="onAccent">{t('control.notInUse')}</Text>
            </View>
          )}
          {shown && <View className="pointer-events-none absolute size-7 rounded-full border-3 border-white shadow-md" style={{ ...pointOf(shown), backgroundColor: paint(shown) }} />}
        </View>
      </DragSurface>
      <View className={`flex-row flex-wrap gap-2 ${offersWarmWhite ? 'w-63' : 'w-37'}`}>
        {names.map(name => (
          <Touchable
            key={name}
            role="button"
            aria-label={t(`colour.${name}`)}
            onPress={() => onChange(swatches[name], 'tap')}
            className="size-11 rounded-full border border-line active:opacity-60"
            style={{ backgroundColor: paint(swatches[name]) }}
          />
        ))}
      </View>
    </View>
  );
}
