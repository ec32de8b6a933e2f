import fc from 'fast-check';
import { de } from '@/translations/de';
import { en } from '@/translations/en';
import { applyWording, i18n, useWording } from '.';

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) => typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`));
}
const variables = tree => flatten(tree).map(([key, text]) => [key, text.match(/\{\{\w+\}\}/g)]);

it('has every English text in German, with the same variables', () => {
  expect(variables(de)).toEqual(variables(en));
});

it('keeps the user\'s text as it is, in every string that takes some', () => {
  const texts = flatten(en).filter(([, text]) => /\{\{(?:name|query)\}\}/.test(text));
  const syntax = fc.constantFrom('{{name}}', '{{query}}', '{{- name}}', '$t(common.ok)', '$&', '$\'', '$$', '<b>');
  const typed = fc.array(fc.oneof(fc.string(), syntax)).map(parts => parts.join(''));
  fc.assert(fc.property(fc.constantFrom(...texts), typed, ([key, text], name) => {
    expect(useWording.getState().t(key, { name, query: name })).toBe(text.replace(/\{\{\w+\}\}/, () => name));
  }), { numRuns: 1000 });
});

it('looks a text up once, and keeps texts with different values apart', () => {
  const { t } = useWording.getState();
  const lookUps = jest.spyOn(i18n, 't');
  expect([1, 2, 1, 2].map(count => t('phone.results', { count }))).toEqual(['1 result', '2 results', '1 result', '2 results']);
  expect(lookUps).toHaveBeenCalledTimes(2);
  lookUps.mockRestore();
});

it('falls back to English for a missing translation, and for a language that it lacks', () => {
  i18n.removeResourceBundle('de', 'translation').addResourceBundle('de', 'translation', { common: { save: 'Sichern' } });
  applyWording({ locale: 'de', temperatureUnit: 'system' });
  expect(['common.save', 'common.cancel'].map(key => useWording.getState().t(key))).toEqual(['Sichern', 'Cancel']);
  applyWording({ locale: 'xx', temperatureUnit: 'system' });
  expect(useWording.getState().t('common.save')).toBe('Save');
});
