import type { en } from '@/translations/en';
import 'i18next';

declare module 'i18next' {
  // eslint-disable-next-line ts/consistent-type-definitions -- only an interface can be merged
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
