export const toneClass = {
  ink: 'text-ink',
  muted: 'text-muted',
  go: 'text-go',
  good: 'text-good',
  cool: 'text-cool',
  heat: 'text-heat',
  danger: 'text-danger',
  onInk: 'text-on-ink',
  onAccent: 'text-on-accent',
  onPicture: 'text-on-picture',
};

export type Tone = keyof typeof toneClass;
