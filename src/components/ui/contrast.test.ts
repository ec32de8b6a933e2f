import { readFileSync } from 'node:fs';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import fc from 'fast-check';
import { lampColour } from '@/features/accessories/types/light/lamp-colour';
import { accents, backgrounds } from './palette';

extend([a11y]);

const [shared, light, dark] = readFileSync('src/global.css', 'utf8').split(/@variant \w+/).map(block => Object.fromEntries([...block.matchAll(/--color-([\w-]+): (#\w+)/g)].map(([, name, hex]) => [name, hex])));

function failing(texts, grounds) {
  return texts.flatMap(text => grounds.map(ground => [text, ground, colord(text).contrast(ground)])).filter(([, , ratio]) => ratio < 4.5);
}

function over(top, share, bottom) {
  const [a, b] = [top, bottom].map(colour => colord(colour).toRgb());
  return colord(Object.fromEntries([...'rgb'].map(channel => [channel, a[channel] * share + b[channel] * (1 - share)]))).toHex();
}

const { alert, ...pastels } = accents;

it.each(Object.entries({ light, dark }))('text meets WCAG AA on every %s surface and background', (theme, tokens) => {
  const pages = Object.values(backgrounds).filter(background => background.theme === theme).flatMap(({ page, glows }) => [page, ...glows]);
  // A tile's text starts below its middle, where the wash has lost half of its strength.
  const washes = Object.values(pastels).map(accent => over(accent, 0.13, tokens.tile));
  const surfaces = ['tile', 'dormant', 'sheet', 'well', 'mint'].map(name => tokens[name]);
  expect(pages).toHaveLength(9);
  expect(failing(['ink', 'muted', 'go', 'good', 'cool', 'heat', 'danger'].map(name => tokens[name]), [...pages, ...surfaces, ...washes])).toEqual([]);
  expect(failing([tokens['on-ink']], [tokens.ink])).toEqual([]);
});

it('ink meets WCAG AA on lime, on every accent and on any lamp\'s colour', () => {
  expect(failing([shared['on-accent']], [shared.lime, ...Object.values(pastels)])).toEqual([]);
  fc.assert(fc.property(fc.nat(360), fc.nat(100), (hue, saturation) => failing([shared['on-accent']], [lampColour({ hue, saturation })]).length === 0), { numRuns: 1000 });
});

it('white meets WCAG AA on both reds', () => {
  expect(failing([shared['on-picture']], [shared.emergency, alert])).toEqual([]);
});
