import { iconForms } from './icon-forms';
import { sceneIconKey } from './scene-icon';

jest.mock('./catalogue', () => {
  throw new Error('The catalogue was loaded');
});
jest.mock('./languages', () => {
  throw new Error('The words were loaded');
});
jest.mock('minisearch', () => {
  throw new Error('MiniSearch was loaded');
});

it('draws tiles and scene buttons without loading the catalogue or the search', () => {
  expect(iconForms(sceneIconKey('Film'))).toBeDefined();
});
