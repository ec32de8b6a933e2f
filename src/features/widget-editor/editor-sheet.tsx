import type { ReactNode } from 'react';
import type { Widget } from '@/types/layout';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, closeSheet, Sheet, SwitchMark, Text, Touchable, useSheetRoom } from '@/components/ui';
import { TileModeContext } from '@/features/accessories/common/tile-mode';
import { useWording } from '@/lib/i18n';
import { cleanName, MAX_NAME_LENGTH, nameLength } from '@/lib/text/name';
import { IconPicker } from './components/icon-picker';
import { NameField } from './components/name-field';

/** With less height than this, as above a keyboard, the preview moves beside the fields or gives way. */
const ROOMY_HEIGHT = 600;
const TWO_COLUMN_WIDTH = 900;

/** The pin toggle shows where `pinned` is given. */
export type Draft = Partial<Pick<Widget, 'customName' | 'iconKey' | 'pinned' | 'sceneIds' | 'clockStyle'>>;

type Props = {
  initial: Draft;
  /** The name without a custom one. */
  ownName: string;
  /** The Home app knows it by `ownName`. */
  inHomeApp?: boolean;
  usualIcons: string[];
  room?: string;
  renderPreview: (draft: Draft) => ReactNode;
  /** Choices that only this kind of widget has. */
  renderOptions?: (draft: Draft, change: (change: Draft) => void) => ReactNode;
  isComplete?: (draft: Draft) => boolean;
  onSave: (draft: Draft) => void;
};

/** The one editor of names and icons, for every widget and for the phone. */
export function EditorSheet({ initial, ownName, inHomeApp, usualIcons, room = '', renderPreview, renderOptions, isComplete, onSave }: Props): ReactNode {
  const { t } = useWording();
  const [text, setText] = useState(initial.customName ?? '');
  const [choices, setChoices] = useState(initial);
  const roomy = useSheetRoom() >= ROOMY_HEIGHT;
  const sideBySide = useWindowDimensions().width >= TWO_COLUMN_WIDTH && !roomy;

  const change = (next: Draft): void => setChoices(current => ({ ...current, ...next }));
  const draft = { ...choices, customName: cleanName(text) || undefined };
  const valid = nameLength(text) <= MAX_NAME_LENGTH && isComplete?.(draft) !== false;

  function save(): void {
    if (!valid)
      return;
    onSave(draft);
    closeSheet();
  }

  const options = renderOptions?.(draft, change);
  return (
    <Sheet
      fill
      title={t('editor.title')}
      wide={sideBySide}
      guarded={choices !== initial || draft.customName !== initial.customName}
      footer={(
        <>
          {draft.pinned !== undefined && (
            <Touchable role="switch" aria-checked={draft.pinned} onPress={() => change({ pinned: !draft.pinned })} className={`min-h-11 flex-row items-center justify-between gap-3 active:opacity-60 ${sideBySide ? 'mr-3 w-96' : 'w-full'}`}>
              <Text type="label">{t('editor.pin')}</Text>
              <SwitchMark checked={draft.pinned} />
            </Touchable>
          )}
          <Button label={t('common.cancel')} onPress={closeSheet} className="flex-1" />
          <Button kind="primary" label={t('common.save')} disabled={!valid} onPress={save} className="flex-1" />
        </>
      )}
    >
      <View className={`flex-1 ${sideBySide ? 'flex-row gap-6' : 'gap-3'}`}>
        {(roomy || sideBySide || options) && (
          <ScrollView keyboardShouldPersistTaps="handled" className={sideBySide ? 'w-96' : 'max-h-1/2'} style={{ flexGrow: 0, flexShrink: 0 }} contentContainerClassName="gap-2">
            {(roomy || sideBySide) && (
              <View aria-hidden testID="preview" className="pointer-events-none flex-row justify-center gap-3 rounded-2xl bg-mint p-3">
                <TileModeContext value="preview">{renderPreview(valid ? draft : choices)}</TileModeContext>
              </View>
            )}
            {options}
          </ScrollView>
        )}
        <View className="flex-1 gap-2">
          <NameField resettable value={text} onChange={setText} placeholder={ownName} hint={inHomeApp ? t('editor.local', { name: ownName }) : undefined} onSubmit={save} />
          <IconPicker hints={{ name: draft.customName ?? ownName, room, usual: usualIcons }} value={draft.iconKey} onChange={iconKey => change({ iconKey })} />
        </View>
      </View>
    </Sheet>
  );
}
