import { test as base, expect } from '@playwright/test';
import { App } from './app';

/** Every test also shows that the console has no error and that no request leaves the app's origin. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, baseURL }, provide) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on('console', message => message.type() === 'error' && faults.push(message.text()));
    page.on('request', request => /^(?:data|blob):/.test(request.url()) || request.url().startsWith(baseURL) || faults.push(`request to ${request.url()}`));
    await provide(new App(page));
    expect(faults).toEqual([]);
  },
});

export const phone = { viewport: { width: 390, height: 844 }, isMobile: true };

export { expect };
