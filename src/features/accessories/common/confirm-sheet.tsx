import type { ReactNode } from 'react';
import type { Confirmation } from '@/stores/live';
import { View } from 'react-native';
import { accents, ArmingButton, Button, IconSquare, Sheet, Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';

const glyphs = { unlock: 'lock-open-variant', disarm: 'shield-off', scene: 'shield-alert' } as const;

export function ConfirmSheet({ confirmation }: { confirmation: Confirmation }): ReactNode {
  const { t } = useWording();
  const { question, answer } = confirmation;

  const lines = question.kind === 'scene'
    ? question.risks.map(risk => t(`confirm.risk.${risk}`))
    : [t(`confirm.effect.${question.kind}`), question.roomName && t('confirm.room', { name: question.roomName })];

  return (
    <Sheet
      title={t(`confirm.${question.kind}`, { name: question.name })}
      footer={(
        <>
          <Button label={t('common.cancel')} onPress={() => answer(false)} className="flex-1" />
          <ArmingButton kind="primary" label={t('confirm.confirm')} onPress={() => answer(true)} className="flex-1" />
        </>
      )}
    >
      <View className="flex-row items-center gap-4 pb-3">
        <IconSquare glyph={glyphs[question.kind]} accent={accents.orange} />
        <View className="flex-1 gap-1">
          {lines.filter(Boolean).map(line => <Text key={line} tone="muted">{line}</Text>)}
        </View>
      </View>
    </Sheet>
  );
}
