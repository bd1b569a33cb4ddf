// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import * as en from './en';

type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

type Gaps<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Gaps<Rest>
  : never;

/** Each text as its key and the names of the values that it needs. A plural needs `count`. */
type Entries<Tree, Prefix extends string = ''> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string
    ? [`${Prefix}${Singular<Key>}`, Gaps<Tree[Key]> | (Key extends Singular<Key> ? never : 'count')]
    : Entries<Tree[Key], `${Prefix}${Key}.`>;
}[keyof Tree & (string | number)];

type Needs = { [Entry in Entries<typeof en> as Entry[0]]: Entry[1] };

/** A key of the language file. A wrong one fails the type check, as does a missing value. */
export type TextKey = keyof Needs;

/** The key of a text that needs no values. */
export type PlainKey = { [Key in TextKey]: [Needs[Key]] extends [never] ? Key : never }[TextKey];

type Values = Record<string, string | number>;

type ValuesFor<Key extends TextKey> = [Needs[Key]] extends [never]
  ? [values?: Values]
  : [values: Values & Record<Needs[Key], string | number>];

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
export function t<Key extends TextKey>(key: Key, ...[given]: ValuesFor<Key>): string {
  const values: Values = given ?? {};
  return i18n
    .t(key as string, { count: values.count as number | undefined, skipInterpolation: true })
    .replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
}
