import type { View } from './view';

const MODELS = {
  iPad: { idiom: 'pad', width: 1180, height: 820, scale: 2, insets: { top: 24, right: 0, bottom: 20, left: 0 }, keyboardHeight: 422 },
  iPhone: { idiom: 'phone', width: 390, height: 844, scale: 3, insets: { top: 47, right: 0, bottom: 34, left: 0 }, keyboardHeight: 336 },
};

export type Model = keyof typeof MODELS;

/** The device under the app: what iOS tells it, and what it has asked of iOS. It outlives a launch. */
export function createSystem(model: Model) {
  const { width, height, ...traits } = MODELS[model];
  return {
    ...traits,
    screen: { width, height },
    /** Smaller than the screen in Split View, Slide Over and Stage Manager. */
    window: { width, height },
    /** How far above the screen's edge the window ends, as it can in Stage Manager. */
    gapBelow: 0,
    fontScale: 1,
    locale: { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', temperatureUnit: 'celsius' },
    calendar: { timeZone: 'Europe/London', uses24hourClock: true as boolean | null },
    online: true,
    /** `undefined` where location is denied. */
    place: { latitude: 51.51, longitude: -0.13 } as { latitude: number; longitude: number } | undefined,
    voiceOver: false,
    reduceMotion: false,
    appState: 'active',
    disk: new Map<string, string>(),
    diskIsFull: false,

    /** Everything that VoiceOver was asked to say. */
    spoken: [] as string[],
    voiceOverFocus: undefined as View | undefined,
    keptAwake: false,
  };
}

export type System = ReturnType<typeof createSystem>;
