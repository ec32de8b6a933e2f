import { test as base, expect } from '@playwright/test';
import { App } from './app';
import { paceTouches } from './touch';

/** Runs in the page. The app's live regions lie in a closed shadow root. */
function recordSpeech() {
  const { attachShadow } = Element.prototype;
  globalThis.spoken = [];
  Element.prototype.attachShadow = function (options) {
    const root = attachShadow.call(this, options);
    const lines = records => records.flatMap(({ addedNodes }) => [...addedNodes]).filter(node => node.nodeName === 'P');
    new MutationObserver(records => globalThis.spoken.push(...lines(records).map(line => line.textContent))).observe(root, { subtree: true, childList: true });
    return root;
  };
}

/** Every test also shows that the console has no error and that no request leaves the app's origin. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, baseURL }, provide) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on('console', message => message.type() === 'error' && faults.push(message.text()));
    page.on('request', request => /^(?:data|blob):/.test(request.url()) || request.url().startsWith(baseURL) || faults.push(`request to ${request.url()}`));
    await paceTouches(page);
    await page.addInitScript(recordSpeech);
    await provide(new App(page));
    expect(faults).toEqual([]);
  },
});

export const phone = { viewport: { width: 390, height: 844 }, isMobile: true };

export { expect };
