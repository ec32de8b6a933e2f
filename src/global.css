@import 'tailwindcss';
@import 'uniwind';

@theme {
  --font-regular: 'Inter-Regular';
  --font-medium: 'Inter-Medium';
  --font-semibold: 'Inter-SemiBold';
  --font-bold: 'Inter-Bold';
  --font-weight-*: initial;

  --text-*: initial;
  --text-caption: 12px;
  --text-caption--line-height: 16px;
  --text-small: 13px;
  --text-small--line-height: 18px;
  --text-body: 15px;
  --text-body--line-height: 19px;
  --text-headline: 17px;
  --text-headline--line-height: 22px;
  --text-subtitle: 20px;
  --text-subtitle--line-height: 26px;
  --text-title: 24px;
  --text-title--line-height: 30px;
  --text-display: 32px;
  --text-display--line-height: 40px;
  --text-numeral: 60px;
  --text-numeral--line-height: 68px;

  --color-lime: #a3e635;
  --color-on-accent: #1b1b1b;
  --color-on-picture: #ffffff;
  --color-picture: #111827;
  --color-emergency: #b91c1c;
}

@layer theme {
  :root {
    @variant light {
      --color-tile: #ffffff;
      --color-tile-edge: #ffffff;
      --color-dormant: #e4e5e8;
      --color-sheet: #ffffff;
      --color-well: #eef0f4;
      --color-press: #0000001a;
      --color-line: #e5e7eb;
      --color-outline: #8a8a8a;
      --color-mint: #def5ec;
      --color-ink: #1b1b1b;
      --color-on-ink: #ffffff;
      --color-muted: #5c5c5c;
      --color-go: #3f6212;
      --color-good: #046c4e;
      --color-cool: #1d4ed8;
      --color-heat: #9a3412;
      --color-danger: #b91c1c;
    }

    @variant dark {
      --color-tile: #1a1a1c;
      --color-tile-edge: #292929;
      --color-dormant: #050506;
      --color-sheet: #262626;
      --color-well: #353538;
      --color-press: #ffffff1a;
      --color-line: #3a3a3d;
      --color-outline: #8a8a8a;
      --color-mint: #1b332c;
      --color-ink: #ffffff;
      --color-on-ink: #1b1b1b;
      --color-muted: #c9c9c9;
      --color-go: #a3e635;
      --color-good: #6ee7b7;
      --color-cool: #93c5fd;
      --color-heat: #fdba74;
      --color-danger: #fc9292;
    }
  }
}

/* A browser scrolls even a hidden overflow to reach a focused field, which would leave a sheet askew. */
#root div:has([role='dialog']) {
  overflow: clip !important;
}
