const REGIONAL_LOCALES = ['en-AU', 'en-CA', 'en-GB', 'en-IE', 'en-IN', 'en-SG'];

/** Commands are English. A device most likely has the speech model of its own regional variant. */
export function selectRecognizerLocale(deviceLocale: string): string {
  return REGIONAL_LOCALES.find((locale) => deviceLocale.startsWith(locale)) ?? 'en-US';
}
