// Hermes has no Intl.PluralRules, and i18next looks for it when it starts.
import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { sk } from './sk';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof sk;
  }
}

/** For text outside React: `i18n.t('common:tryLater')`. */
export const i18n = createInstance();

/** There is one language, so a text with no values to fill in is looked up once instead of in every render. */
function remembering(t: (key: string, values?: object) => string): TFunction {
  const texts = new Map<string, string>();
  return ((key: string, values?: object) => {
    if (values) return t(key, values);
    if (!texts.has(key)) texts.set(key, t(key));
    return texts.get(key);
  }) as TFunction;
}

const makeT = i18n.getFixedT.bind(i18n) as (...scope: unknown[]) => (key: string) => string;
const byScope = new Map<string, TFunction>();
// `useTranslation` takes its `t` from here.
i18n.getFixedT = ((...scope: unknown[]) => {
  const name = JSON.stringify(scope);
  if (!byScope.has(name)) byScope.set(name, remembering(makeT(...scope)));
  return byScope.get(name);
}) as typeof i18n.getFixedT;

void i18n.use(initReactI18next).init({
  lng: 'sk',
  fallbackLng: false,
  resources: { sk },
  defaultNS: 'common',
  initAsync: false,
  // The browser tests fail on this line.
  saveMissing: true,
  missingKeyHandler: (_languages, namespace, key) => console.error(`Missing text: ${namespace}:${key}`),
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});
