import type { ReactNode } from 'react';
import type { SheetWishes } from './sheet-store';
import { useLayoutEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useWording } from '@/lib/i18n';
import { DiscButton } from '../button';
import { Text } from '../text';
import { useSheetRoom } from './sheet-room';
import { closeSheet, useSheetWishes } from './sheet-store';
import { useDialogFocus } from './use-dialog-focus';

type Props = SheetWishes & {
  title: string;
  /** Drawn in place of the title, which is still spoken. */
  header?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** The sheet takes all the room there is, and the content does its own scrolling. */
  fill?: boolean;
  children: ReactNode;
};

export function Sheet({ title, header, footer, fill, guarded, wide, children }: Props): ReactNode {
  const { t } = useWording();
  const room = useSheetRoom();
  const ref = useDialogFocus();
  useLayoutEffect(() => useSheetWishes.setState({ guarded, wide }), [guarded, wide]);

  return (
    <View ref={ref} role="dialog" aria-modal aria-label={title} tabIndex={-1} onAccessibilityEscape={closeSheet} className="pb-3 web:outline-none" style={fill ? { height: room } : { maxHeight: room }}>
      <View className="flex-row items-center gap-3 pr-3 pb-1 pl-6">
        {header ?? <Text role="heading" aria-level={2} type="headline" className="flex-1">{title}</Text>}
        <DiscButton kind="link" glyph="close" label={t('common.dismiss')} onPress={closeSheet} />
      </View>
      {fill
        ? <View className="flex-1 px-6">{children}</View>
        : <ScrollView contentContainerClassName="gap-4 px-6 py-2" keyboardShouldPersistTaps="handled">{children}</ScrollView>}
      {footer ? <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 px-6 pt-2">{footer}</View> : null}
    </View>
  );
}
