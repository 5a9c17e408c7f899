import { createInstance } from "i18next";
import { createContext, use } from "react";
import { useTranslation } from "react-i18next";

const LANGUAGE = "en";

const i18n = createInstance({
  lng: LANGUAGE,
  fallbackLng: LANGUAGE,
  resources: {},
  nsSeparator: false,
  // React escapes what it draws, so escaping here would show "O&#39;Brien".
  interpolation: { escapeValue: false },
});
void i18n.init();

const HOOK_OPTIONS = { i18n, useSuspense: false };

/** The root alone listens for a change of language: each `useTranslation` copies the instance. */
export const LanguageContext = createContext(LANGUAGE);

export function useLanguage(): string {
  return useTranslation(undefined, HOOK_OPTIONS).i18n.language;
}

interface Strings {
  readonly [key: string]: string | Strings;
}

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

/** Every dotted key, paired with the names of the values that its text needs. */
type Entries<S, Prefix extends string = ""> = {
  [K in keyof S & string]: S[K] extends string
    ? K extends `${infer Base}_${"zero" | "one" | "other"}`
      ? { key: `${Prefix}${Base}`; needs: "count" | Placeholders<S[K]> }
      : { key: `${Prefix}${K}`; needs: Placeholders<S[K]> }
    : Entries<S[K], `${Prefix}${K}.`>;
}[keyof S & string];

type Entry = { key: string; needs: string };

type Values<Needs extends string> = [Needs] extends [never]
  ? [values?: Record<string, string | number>]
  : [values: Record<Needs, string | number>];

type TranslateEntries<E extends Entry> = <Key extends E["key"]>(
  key: Key,
  ...values: Values<Extract<E, { key: Key }>["needs"]>
) => string;

type Translate<S> = TranslateEntries<Extract<Entries<S>, Entry>>;

interface FeatureText<S> {
  /** For components: they draw again when the language changes. */
  useText: () => Translate<S>;
  /** For code outside React. */
  t: Translate<S>;
}

/**
 * Registers a feature's strings and types their keys and `{{placeholders}}`. Strings register
 * when their module loads, so they travel in the same chunk as the screens that use them.
 */
export function defineText<const S extends Strings>(namespace: string, strings: S): FeatureText<S> {
  i18n.addResourceBundle(LANGUAGE, namespace, strings);
  const t = i18n.getFixedT(null, namespace) as unknown as Translate<S>;
  function useText(): Translate<S> {
    use(LanguageContext);
    return t;
  }
  return { useText, t };
}
