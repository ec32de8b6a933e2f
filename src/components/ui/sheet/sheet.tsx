import type { ReactNode } from 'react';
import type { SheetWishes } from './sheet-store';
import { use, useLayoutEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useWording } from '@/lib/i18n';
import { DiscButton } from '../button';
import { Text } from '../text';
import { Coverable } from './coverable';
import { SheetContext } from './sheet-room';
import { closeSheet, wish } from './sheet-store';
import { useDialogFocus, useDialogs } from './use-dialog-focus';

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

export function Sheet({ title, header, footer, fill, unsaved, wide, children }: Props): ReactNode {
  const { t } = useWording();
  const { key, showing, room } = use(SheetContext);
  const ref = useDialogFocus(closeSheet, showing);
  const covered = useDialogs(dialogs => dialogs.includes(ref) && dialogs.at(-1) !== ref);
  useLayoutEffect(() => wish(key, { unsaved, wide }), [key, unsaved, wide]);

  return (
    <Coverable
      ref={ref}
      covered={covered}
      role="dialog"
      aria-label={title}
      tabIndex={-1}
      onAccessibilityEscape={closeSheet}
      className="pb-3 web:outline-none"
      style={fill ? { height: room } : { maxHeight: room }}
    >
      <View className="flex-row items-center gap-3 pr-3 pb-1 pl-6">
        <View className="flex-1 flex-row items-center">
          {header ?? <Text role="heading" aria-level={2} type="headline" className="min-w-0 flex-1">{title}</Text>}
        </View>
        <DiscButton kind="link" glyph="close" label={t('common.dismiss')} onPress={closeSheet} />
      </View>
      {fill
        ? <View className="flex-1 px-6">{children}</View>
        : <ScrollView contentContainerClassName="gap-4 px-6 py-2" keyboardShouldPersistTaps="handled">{children}</ScrollView>}
      {footer ? <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 px-6 pt-2">{footer}</View> : null}
    </Coverable>
  );
}
