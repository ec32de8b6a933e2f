import type { ReactNode } from 'react';
import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, pushSheet, Text, Touchable, useAnnouncement, usePageMetrics } from '@/components/ui';
import { joined } from '@/features/accessories/common/look';
import { DetailSheet } from '@/features/accessories/detail-sheet';
import { lookOf } from '@/features/accessories/look-of';
import { closeCameraViewer } from '@/features/accessories/types/camera/viewer-store';
import { useWording } from '@/lib/i18n';
import { useCustomization } from '@/stores/layout/customization';
import { useLiveAccessory } from '@/stores/live';
import { useEmergencies } from './use-emergencies';

/** Of the window's height. Further emergencies scroll, so that the rest of the app stays usable. */
const MAX_SHARE = 0.3;

function EmergencyRow({ id, onPress }: { id: string; onPress: () => void }): ReactNode {
  const wording = useWording();
  const accessory = useLiveAccessory(id);
  const customName = useCustomization(id)?.customName;
  const look = accessory && lookOf(accessory, wording);
  const where = accessory && joined(customName || accessory.name, accessory.roomName);
  const spoken = look ? `${wording.t('glance.emergency')}: ${look.status}, ${where}` : '';
  useAnnouncement(spoken, { urgent: true });
  return look && (
    <Touchable role="button" aria-label={spoken} onPress={onPress} className="min-h-16 flex-row items-center gap-4 py-2 active:opacity-60 web:-outline-offset-2">
      <Glyph name={look.glyph} size={36} tone="onPicture" />
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-4">
        <Text type="title" tone="onPicture" className="shrink">{look.status}</Text>
        <Text type="headline" tone="onPicture" className="shrink">{where}</Text>
      </View>
      <Glyph name="chevron-right" size={28} tone="onPicture" />
    </Touchable>
  );
}

/** Shows each emergency above `children`, which move down for it, so that it covers no control. */
export function EmergencyBanner({ children }: { children: ReactNode }): ReactNode {
  const { t } = useWording();
  const ids = useEmergencies();
  const insets = useSafeAreaInsets();
  const { side } = usePageMetrics();
  const { height } = useWindowDimensions();
  const closeDetailsRef = useRef<() => void>(undefined);
  const raised = ids.length > 0;

  // The details lie over an open sheet, which returns afterwards.
  function showDetails(id: string): void {
    const closeEarlier = closeDetailsRef.current;
    closeCameraViewer();
    closeDetailsRef.current = pushSheet(<DetailSheet id={id} />);
    closeEarlier?.();
  }

  return (
    <>
      {raised && (
        <View testID="emergency" role="region" aria-label={t('glance.emergency')} className="bg-emergency" style={{ paddingTop: insets.top }}>
          <StatusBar style="light" />
          <ScrollView style={{ maxHeight: height * MAX_SHARE }} contentContainerStyle={{ paddingHorizontal: side }} keyboardShouldPersistTaps="handled">
            {ids.map(id => <EmergencyRow key={id} id={id} onPress={() => showDetails(id)} />)}
          </ScrollView>
        </View>
      )}
      <SafeAreaInsetsContext value={raised ? { ...insets, top: 0 } : insets}>
        <View collapsable={false} className="flex-1">{children}</View>
      </SafeAreaInsetsContext>
    </>
  );
}
