import fc from 'fast-check';
import { limitIntlToHermes } from '../hermes-intl';
import { installNativeSide } from '../native-side';

fc.configureGlobal({ seed: 20270106 });
// The first launch of a cold run compiles React Native.
jest.setTimeout(300_000);
// React records a stack for every element, and jest's are a hundred frames deep.
Error.stackTraceLimit = 12;

// The presets replace these, but none needs a native binary once the shadow tree and the system are played.
for (const module of [
  'AppState/AppState',
  'Components/AccessibilityInfo/AccessibilityInfo',
  'Components/ActivityIndicator/ActivityIndicator',
  'Components/ScrollView/ScrollView',
  'Components/TextInput/TextInput',
  'Components/View/View',
  'Components/View/ViewNativeComponent',
  'Modal/Modal',
  'NativeComponent/NativeComponentRegistry',
  'ReactNative/RendererProxy',
  'ReactNative/UIManager',
  'Text/Text',
])
  jest.unmock(`react-native/Libraries/${module}`);
jest.unmock('expo-modules-core');

// React schedules its own work, as on a device, and the fake timers run it.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false, RN$Bridgeless: true, RN$enableMicrotasksInReact: true });

limitIntlToHermes();
installNativeSide();
