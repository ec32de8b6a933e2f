import type { ReactNode } from 'react';
import type { Wording } from '@/lib/i18n';
import type { Confirmation } from '@/stores/live';
import { View } from 'react-native';
import { accents, ArmingButton, Button, IconSquare, Sheet, Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { displayName } from '@/stores/layout/customization';
import { parentLabel } from '@/types/accessory';

const glyphs = { unlock: 'lock-open-variant', disarm: 'shield-off', open: 'door-open', scene: 'shield-alert' } as const;

type Words = { kind: keyof typeof glyphs; name: string; lines: (string | undefined)[] };

/** A device's room and parent say which of two with one name is meant. */
function wordsFor(question: Confirmation['question'], { t }: Wording): Words {
  if ('scene' in question)
    return { kind: 'scene', name: displayName(question.scene), lines: question.risks.map(risk => t(`confirm.risk.${risk}`)) };
  const { accessory, risk } = question;
  const parent = parentLabel(accessory);
  return {
    kind: risk,
    name: displayName(accessory),
    lines: [t(`confirm.effect.${risk}`), accessory.roomName && t('confirm.room', { name: accessory.roomName }), parent && t('confirm.device', { name: parent })],
  };
}

export function ConfirmSheet({ confirmation: { question, answer } }: { confirmation: Confirmation }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { kind, name, lines } = wordsFor(question, wording);

  return (
    <Sheet
      title={t(`confirm.${kind}`, { name })}
      footer={(
        <>
          <Button label={t('common.cancel')} onPress={() => answer(false)} className="flex-1" />
          <ArmingButton kind="primary" label={t('confirm.confirm')} onPress={() => answer(true)} className="flex-1" />
        </>
      )}
    >
      <View className="flex-row items-center gap-4 pb-3">
        <IconSquare glyph={glyphs[kind]} accent={accents.orange} />
        <View className="flex-1 gap-1">
          {lines.filter(Boolean).map(line => <Text key={line} tone="muted">{line}</Text>)}
        </View>
      </View>
    </Sheet>
  );
}
