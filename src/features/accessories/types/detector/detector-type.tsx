import type { AccessoryType, Look } from '../../common/look';
import type { TypeRules } from '@/lib/home/type-rules';
import type { Wording } from '@/lib/i18n';
import type { GlyphName } from '@/lib/icons/glyphs';
import type { Accessory } from '@/types/accessory';
import { accents } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { unsureLook } from '../../common/look';
import { DetectorReading } from './detector-reading';

type Detector = {
  rules: TypeRules;
  raised: { word: 'open' | 'motion' | 'occupied' | 'leak' | 'smoke' | 'carbonMonoxide'; glyph: GlyphName };
  resting: { word: 'closed' | 'clear'; glyph: GlyphName };
  emblem: GlyphName;
  icons: string[];
};

export function detectorType({ rules, raised, resting, emblem, icons }: Detector): AccessoryType {
  const attention = rules.attention({ detected: true });

  function describe({ characteristics: { detected } }: Accessory, { t }: Wording): Look {
    if (detected === undefined)
      return unsureLook(t('state.unknown'));
    if (!detected)
      return { status: t(`state.${resting.word}`), glyph: resting.glyph, security: 'secure' };
    const colours = attention ? { tone: 'danger', accent: accents.alert } as const : { accent: accents.blue };
    return { status: t(`state.${raised.word}`), glyph: raised.glyph, security: 'open', ...colours };
  }

  return {
    rules,
    describe,
    emblem: { glyph: emblem, accent: accents.ice },
    icons: () => icons,
    Details: function DetectorDetails({ accessory }) {
      const wording = useWording();
      return <DetectorReading status={describe(accessory, wording).status} urgent={attention === 'emergency'} />;
    },
    samples: [{ detected: true }, { detected: false }],
  };
}
