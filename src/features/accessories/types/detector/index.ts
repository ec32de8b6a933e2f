import { detectorRules } from './detector-rules';
import { detectorType } from './detector-type';

export const contactType = detectorType({
  rules: detectorRules('80', '6A', 'open'),
  raised: { word: 'open', glyph: 'door-open' },
  resting: { word: 'closed', glyph: 'door-closed' },
  emblem: 'magnet',
  icons: ['door', 'window', 'sliding-door', 'sash-window', 'contact', 'gate', 'garage', 'mailbox', 'fridge-door', 'parcel'],
});

export const motionType = detectorType({
  rules: detectorRules('85', '22', undefined),
  raised: { word: 'motion', glyph: 'motion-sensor' },
  resting: { word: 'clear', glyph: 'radar' },
  emblem: 'walk',
  icons: ['movement', 'moving-ball', 'presence', 'occupant', 'eye', 'bell', 'person', 'paw'],
});

export const occupancyType = detectorType({
  rules: detectorRules('86', '71', undefined),
  raised: { word: 'occupied', glyph: 'home-account' },
  resting: { word: 'clear', glyph: 'home-outline' },
  emblem: 'account-outline',
  icons: ['presence', 'occupant', 'person', 'movement', 'sleeping', 'sofa', 'armchair', 'eye'],
});

export const leakType = detectorType({
  rules: detectorRules('83', '70', 'emergency'),
  raised: { word: 'leak', glyph: 'water-alert' },
  resting: { word: 'clear', glyph: 'water-outline' },
  emblem: 'water-outline',
  icons: ['water-alarm', 'pipe-alarm', 'flood-alarm', 'water-drop', 'washing-machine', 'dishwasher', 'bath', 'boiler'],
});

export const smokeType = detectorType({
  rules: detectorRules('87', '76', 'emergency'),
  raised: { word: 'smoke', glyph: 'smoke-detector-variant-alert' },
  resting: { word: 'clear', glyph: 'smoke-detector-variant' },
  emblem: 'smoke-detector-variant',
  icons: ['smoke-alarm', 'round-smoke-alarm', 'fire-alarm', 'siren', 'house-alert', 'shield-alert', 'bell', 'smoke-detector'],
});

export const carbonMonoxideType = detectorType({
  rules: detectorRules('7F', '69', 'emergency'),
  raised: { word: 'carbonMonoxide', glyph: 'alert-octagon' },
  resting: { word: 'clear', glyph: 'molecule-co' },
  emblem: 'molecule-co',
  icons: ['carbon-monoxide', 'gas-alarm', 'round-smoke-alarm', 'smoke-alarm', 'siren', 'house-alert', 'shield-alert', 'boiler'],
});
