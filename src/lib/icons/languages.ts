import type { DeviceKind } from './device-kinds';
import de from './data/languages/de.json';
import en from './data/languages/en.json';

export type IconWords = {
  /** What a screen reader says. */
  label: string;
  /** Other names for the thing itself. */
  aliases: string[];
  /** Rooms, activities and things that go with it. */
  related: string[];
};

export type Grammar = {
  /** Nouns are joined into one word, whose last part says what the thing is: "Teichpumpe". */
  compounds: boolean;
  /** How people write a letter that their keyboard lacks. */
  spellings: Record<string, string>;
  /** Pairs of a pattern and its replacement, which take a plural's ending off. The first that matches is used. */
  stems: string[][];
  /** Beside other words, these say nothing about what to draw. */
  fillers: string[];
};

/** The parts that a word can play in an accessory's name, other than naming a thing. `docs/icons.md` describes each. */
export const nameRoles = ['places', 'placeEndings', 'links', 'asides', 'lights', 'brands', 'vague'] as const;

export type NameRole = (typeof nameRoles)[number];

export type IconLanguage = {
  grammar: Grammar;
  names: Record<NameRole, string[]> & {
    /** Phrases that call for an icon only on one kind of device: "Ceiling" on a light, or on a fan. */
    byKind: Partial<Record<DeviceKind, Record<string, string[]>>>;
  };
  icons: Record<string, IconWords>;
};

export const english: IconLanguage = en;

export const iconLanguages: Record<string, IconLanguage> = { en, de };

/** English stands in for a language that has no file. */
export function iconLanguage(code: string): IconLanguage {
  return iconLanguages[code] ?? english;
}

export function iconLabel(key: string, code: string): string {
  return (iconLanguage(code).icons[key] ?? english.icons[key])?.label ?? key;
}
