import antfu from '@antfu/eslint-config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import tailwind from 'eslint-plugin-better-tailwindcss';
import importX from 'eslint-plugin-import-x';

// A layer may import from the layers after it, never from those before it.
const layers = [
  ['app'],
  ['features/onboarding', 'features/dashboard', 'features/phone', 'features/settings'],
  ['features/widget-editor', 'features/scenes', 'features/info', 'features/home-header', 'features/glance'],
  ['features/accessories/*.{ts,tsx}'],
  ['features/accessories/types'],
  ['features/accessories/common'],
  ['stores'],
  ['components/ui'],
  ['lib'],
  ['types'],
].map(layer => layer.map(path => path.includes('*') ? `./src/${path}` : `./src/${path}/**`));

const engineZones = [
  {
    target: './src/{features,components}/**',
    from: ['./src/stores/live/engine/**', './src/stores/live/live-store*', './src/lib/home/{home-gateway,driver}*', './src/lib/home/{native,stand-in}/**', './modules/**'],
    message: 'Screens reach the home through @/stores/live, whose commands pass the confirmation gate.',
  },
  {
    target: ['./src/stores/live/engine/**', './src/lib/home/*.ts'],
    from: ['./src/components/**', './src/lib/i18n/**', './src/stores/*.ts', './src/stores/layout/**'],
    message: 'The engine and the gateway know nothing of screens, wording or layouts.',
  },
];

export default antfu(
  {
    react: true,
    typescript: true,
    markdown: false,
    stylistic: { semi: true },
    ignores: ['src/types/uniwind.d.ts', 'tests/fixtures/**/*.json'],
  },
  {
    rules: {
      'node/prefer-global/process': 'off',
      'react/no-implicit-key': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { 'ts/consistent-type-definitions': ['error', 'type'] },
  },
  {
    files: ['{src,modules}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: { 'import-x': importX, 'better-tailwindcss': tailwind },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'better-tailwindcss': { entryPoint: 'src/global.css' },
    },
    rules: {
      'ts/no-explicit-any': 'error',
      'no-restricted-syntax': ['error', {
        selector: 'CallExpression > MemberExpression.callee[property.name="use"]',
        message: 'React Compiler doesn\'t take `store.use()` for a hook, and may skip the call. Give it a `useName`.',
      }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', {
        zones: [...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() })), ...engineZones],
      }],
      'better-tailwindcss/no-unknown-classes': 'error',
      'better-tailwindcss/no-conflicting-classes': 'error',
      'better-tailwindcss/no-restricted-classes': ['error', {
        restrict: [{ pattern: '(?:bg|text|border)-(?!black|white|picture)[a-z-]+/\\d+', message: 'On iOS, Uniwind loses a themed colour that has an opacity.' }],
      }],
    },
  },
);
