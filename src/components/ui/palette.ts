// The colours that are computed with or drawn in gradients. All others are tokens in `global.css`.

/** What sits under an icon, the same by day and by night: pastels under ink, and `alert` under white. */
export const accents = {
  lime: '#bef071',
  amber: '#fcd168',
  orange: '#fdb377',
  red: '#fb9c9c',
  violet: '#c3b0fb',
  blue: '#92c0fc',
  ice: '#cfe6ff',
  green: '#72e0b8',
  alert: '#dc2626',
};

export type Background = { theme: 'light' | 'dark'; page: string; glows: [left: string, right: string] };

export const backgrounds = {
  meadow: { theme: 'light', page: '#f4f5f7', glows: ['#dcf4d9', '#dbf3fa'] },
  sky: { theme: 'light', page: '#eff4fb', glows: ['#dcecfe', '#ece8fd'] },
  sand: { theme: 'light', page: '#f8f4ee', glows: ['#fbeacb', '#fce5e0'] },
  olive: { theme: 'dark', page: '#09090b', glows: ['#35461e', '#28351a'] },
  midnight: { theme: 'dark', page: '#070a14', glows: ['#1b2f5c', '#14323f'] },
  plum: { theme: 'dark', page: '#0d080f', glows: ['#43204d', '#431c2c'] },
} satisfies Record<string, Background>;

export type BackgroundKey = keyof typeof backgrounds;

export const backgroundKeys = Object.keys(backgrounds) as BackgroundKey[];
