// React Native for Web announces nothing. A browser speaks what is put into a live region that was already in the page.

const KEEP_MS = 5000;

const host = document.body.appendChild(document.createElement('div'));
host.style.cssText = 'position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)';

// A shadow root keeps these copies out of the page's own text.
const shadow = host.attachShadow({ mode: 'closed' });

function createRegion(manner: 'polite' | 'assertive'): HTMLElement {
  const region = shadow.appendChild(document.createElement('div'));
  region.setAttribute('aria-live', manner);
  return region;
}

const polite = createRegion('polite');
const assertive = createRegion('assertive');

export function announce(text: string, urgent = false): void {
  const line = (urgent ? assertive : polite).appendChild(document.createElement('p'));
  line.textContent = text;
  setTimeout(() => line.remove(), KEEP_MS);
}
