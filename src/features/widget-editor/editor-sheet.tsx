import type { ReactNode } from 'react';
import type { TextInput } from 'react-native';
import type { Draft } from './use-draft';
import type { Walk } from './use-walk';
import type { Accessory } from '@/types/accessory';
import { useRef, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Button, closeSheet, Sheet, useAnnouncement } from '@/components/ui';
import { joined } from '@/features/accessories/common/look';
import { TileModeContext } from '@/features/accessories/common/tile-mode';
import { useWording } from '@/lib/i18n';
import { nameOffers } from '@/lib/text/name-offers';
import { parentLabel } from '@/types/accessory';
import { EditorHeader } from './components/editor-header';
import { IconPicker } from './components/icon-picker';
import { NameField } from './components/name-field';
import { NameOffers } from './components/name-offers';
import { PinSwitch } from './components/pin-switch';
import { useDraft } from './use-draft';
import { useEditorShape } from './use-editor-shape';

type RenderChoices = (draft: Draft, change: (change: Draft) => void) => ReactNode;

/** What is being given a name and an icon. */
export type Subject = {
  /** The name without a custom one. */
  ownName: string;
  /** The Home app has a name of its own for it. */
  inHomeApp?: boolean;
  accessory?: Accessory;
  usualIcons: string[];
  renderPreview: (draft: Draft) => ReactNode;
  /** A choice that only this kind of widget has. */
  renderOptions?: RenderChoices;
  /** A long list of choices, which is then the main content. */
  renderList?: RenderChoices;
  isComplete?: (draft: Draft) => boolean;
};

type Props = Subject & { initial: Draft; walk?: Walk; onSave: (draft: Draft) => void };

/**
 * The one editor of names and icons, for every widget and for the phone.
 * The name field stays mounted through Next and every change of shape, since the keyboard would go with it.
 */
export function EditorSheet({ initial, walk, onSave, ...subject }: Props): ReactNode {
  const { t } = useWording();
  const { ownName, accessory, usualIcons, renderList } = subject;
  const { text, setText, draft, change, renamed, changed, tooLong } = useDraft(walk?.place, initial, accessory);
  const { tall, columns, offersBelow, low, slit } = useEditorShape(renderList !== undefined);
  const nameField = useRef<TextInput>(null);
  const [walking, setWalking] = useState(false);

  const valid = !tooLong && subject.isComplete?.(draft) !== false;
  // An unfinished widget that was left untouched doesn't block the way to the next.
  const canGoOn = walk?.next !== undefined && (valid || !changed);
  const room = accessory?.roomName ?? '';
  const homeName = accessory?.plainName ?? ownName;
  // This tells one "Main Lights" from the others.
  const description = joined(room, ownName, accessory && parentLabel(accessory));
  useAnnouncement(walking && description);

  function save(): void {
    if (!valid)
      return;
    onSave(draft);
    closeSheet();
  }

  function goOn(): void {
    if (!canGoOn)
      return;
    if (changed)
      onSave(draft);
    // The icon search starts afresh, so the name field takes its keyboard over. A mouse has just taken the focus away.
    if (renamed || Keyboard.isVisible())
      nameField.current?.focus();
    setWalking(true);
    walk.next?.();
  }

  function takeName(name: string): void {
    setText(name);
    if (name === ownName)
      nameField.current?.focus();
  }

  const buttonClass = low ? '' : 'grow';
  const buttons = (
    <>
      <Button tight={low || walk !== undefined} label={t('common.cancel')} onPress={closeSheet} className={buttonClass} />
      {/* A double tap skips no tile, but a quick tap after typing counts. */}
      {walk && <Button tight repeats={changed} label={t('editor.next')} disabled={!canGoOn} onPress={goOn} className={buttonClass} />}
      <Button tight={low || walk !== undefined} kind="primary" label={t('common.save')} disabled={!valid} onPress={save} className={buttonClass} />
    </>
  );
  const pin = draft.pinned !== undefined && (
    <PinSwitch pinned={draft.pinned} onChange={pinned => change({ pinned })} className={columns && !low ? 'mr-3 w-2/5' : 'w-full'} />
  );
  const preview = (
    <View aria-hidden testID="preview" className="pointer-events-none flex-row justify-center gap-3 rounded-2xl bg-mint p-3">
      <TileModeContext value="preview">{subject.renderPreview(tooLong ? { ...draft, customName: initial.customName } : draft)}</TileModeContext>
    </View>
  );
  const offers = accessory && <NameOffers key={accessory.id} names={nameOffers(ownName, room)} wrap={columns} onTake={takeName} />;
  const options = (renderList ?? subject.renderOptions)?.(draft, change);
  const previewLeads = !renderList && (tall || columns);
  const returnGoesOn = walking && walk?.next !== undefined;

  return (
    <Sheet
      fill
      title={t('editor.title')}
      header={<EditorHeader description={description} accessory={accessory} walk={walk}>{low && buttons}</EditorHeader>}
      wide={columns}
      unsaved={changed}
      footer={!low && (
        <>
          {pin}
          {buttons}
        </>
      )}
    >
      <View className={`flex-1 pt-1 ${columns ? 'flex-row gap-6' : 'gap-3'}`}>
        {!slit && (previewLeads || options) && (
          <View className={columns ? 'w-2/5' : 'max-h-1/2'}>
            <ScrollView keyboardShouldPersistTaps="handled" className="-mx-4" contentContainerClassName="gap-2 px-4">
              {previewLeads && preview}
              {options}
              {columns && offers}
              {low && pin}
            </ScrollView>
          </View>
        )}
        <View className={`flex-1 ${slit ? 'flex-row gap-4' : 'gap-1'}`}>
          {renderList && tall && columns && <View className="pb-2">{preview}</View>}
          <View className={slit ? 'w-1/2' : ''}>
            <NameField
              ref={nameField}
              resettable
              subjectKey={walk?.place}
              value={text}
              onChange={setText}
              placeholder={ownName}
              hint={subject.inHomeApp ? t('editor.local', { name: homeName }) : undefined}
              returnKey={returnGoesOn ? 'next' : 'done'}
              onSubmit={returnGoesOn ? goOn : save}
            />
            {offersBelow && offers}
          </View>
          <IconPicker
            key={walk?.place}
            hints={{ name: draft.customName ?? homeName, room, usual: usualIcons }}
            value={draft.iconKey}
            onChange={iconKey => change({ iconKey, iconPicked: true })}
          />
        </View>
      </View>
    </Sheet>
  );
}
