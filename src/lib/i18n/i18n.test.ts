import fc from 'fast-check';
import { de } from '@/translations/de';
import { en } from '@/translations/en';
import { applyWording, i18n, useWording } from '.';

const flatten = (tree, prefix = '') => Object.entries(tree).flatMap(([key, value]) => typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`));
const variables = tree => flatten(tree).map(([key, text]) => [key, text.match(/\{\{\w+\}\}/g)]);

it('has every English text in German, with the same variables', () => {
  expect(variables(de)).toEqual(variables(en));
});

it('keeps the user\'s text as it is, in every string that takes some', () => {
  const texts = flatten(en).filter(([, text]) => /\{\{(?:name|query)\}\}/.test(text));
  const typed = fc.array(fc.oneof(fc.string(), fc.constantFrom('{{name}}', '{{query}}', '{{- name}}', '$t(common.ok)', '$&', '$\'', '$$', '<b>'))).map(parts => parts.join(''));
  fc.assert(fc.property(fc.constantFrom(...texts), typed, ([key, text], name) => {
    expect(useWording.getState().t(key, { name, query: name })).toBe(text.replace(/\{\{\w+\}\}/, () => name));
  }), { numRuns: 1000 });
});

it('falls back to English for a missing translation, and for a language that it lacks', () => {
  i18n.removeResourceBundle('de', 'translation').addResourceBundle('de', 'translation', { common: { save: 'Sichern' } });
  applyWording({ locale: 'de', temperatureUnit: 'system' });
  expect(['common.save', 'common.cancel'].map(key => useWording.getState().t(key))).toEqual(['Sichern', 'Cancel']);
  applyWording({ locale: 'xx', temperatureUnit: 'system' });
  expect(useWording.getState().t('common.save')).toBe('Save');
});
