import type { ReactNode } from 'react';
import { SwitchMark, Text, Touchable } from '@/components/ui';
import { useWording } from '@/lib/i18n';

type Props = { pinned: boolean; onChange: (pinned: boolean) => void; className: string };

export function PinSwitch({ pinned, onChange, className }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Touchable
      role="switch"
      aria-checked={pinned}
      onPress={() => onChange(!pinned)}
      className={`min-h-11 flex-row items-center justify-between gap-3 active:opacity-60 ${className}`}
    >
      <Text type="label" className="shrink">{t('editor.pin')}</Text>
      <SwitchMark checked={pinned} />
    </Touchable>
  );
}
