/** The app's wording, in the language chosen in Settings or else the device's. */
import { cached } from '@couple-wallet/core/values';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { create } from 'zustand';
import * as en from './en';
import { formatsFor } from './formats';
import * as ja from './ja';

const LANGUAGES = ['en', 'ja'];

// Without Intl.PluralRules, as on Hermes, i18next picks `_one` for 1 and `_other` for the rest.
// That is English's rule, and Japanese files give both forms the same words.
const i18next = createInstance();
i18next.init({
  resources: { en: { translation: { ...en } }, ja: { translation: { ...ja } } },
  lng: 'en',
  initAsync: false,
  fallbackLng: false,
  interpolation: { escapeValue: false },
});

function wordsFor(language) {
  const translate = i18next.getFixedT(language);
  // A calendar asks for the same few words hundreds of times, and each look-up is slow.
  const plainWords = new Map();
  const t = (key, values) =>
    values ? translate(key, values) : cached(plainWords, key, () => translate(key));
  const problemText = (problem) =>
    t([`errors.${problem.code}`, 'errors.unknown'], { replace: problem.params ?? {} });
  return { language, t, problemText, ...formatsFor(language) };
}

const WORDS = Object.fromEntries(LANGUAGES.map((language) => [language, wordsFor(language)]));

const deviceLanguage = () =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => LANGUAGES.includes(code)) ?? 'en';

const useWords = create(() => ({ words: WORDS[deviceLanguage()] }));

/**
 * `{t, language, problemText}` with the formatters of formats.js.
 * The object is the same until the language changes.
 */
export const useText = () => useWords((state) => state.words);

/** The same as useText, outside React. Pass a language for one other than that on screen. */
export const getText = (language) => WORDS[language] ?? useWords.getState().words;

/** Words a key outside React. */
export const t = (key, values) => getText().t(key, values);

/** Shows the app in a language; null follows the device. */
export const setLanguage = (language) =>
  useWords.setState({ words: WORDS[language ?? deviceLanguage()] });
