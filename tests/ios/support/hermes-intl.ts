const MISSING = ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'];

/** Takes from Node's `Intl` what Hermes lacks on iOS. */
export function limitIntlToHermes() {
  MISSING.forEach(name => delete Intl[name]);

  // With a style, Hermes leaves the pattern to the locale, whatever clock was asked for.
  const asHermesReads = (options = {} as Intl.DateTimeFormatOptions) =>
    options.timeStyle ? { ...options, hourCycle: undefined, hour12: undefined } : options;
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct: (Format, [locale, options]) => new Format(locale, asHermesReads(options)),
  });
}
