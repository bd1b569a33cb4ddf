// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import * as en from './en';

type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

type Paths<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string
    ? `${Singular<Key>}`
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & (string | number)];

/** A key of the language file. A wrong one fails the type check. */
export type TextKey = Paths<typeof en>;

const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: { ...en } } },
  lng: getLocales()[0].languageTag,
  supportedLngs: ['en'],
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
});

/** Fills the gaps in one pass. i18next's own way would also fill any in the owner's words. */
export const t = (key: TextKey, values: Record<string, string | number | null> = {}): string =>
  i18n
    .t(key, { count: values.count as number | undefined, skipInterpolation: true })
    .replace(/{{(\w+)}}/g, (_, name: string) => String(values[name] ?? ''));
