// Hermes has no Intl.PluralRules.
import 'intl-pluralrules'

import { cloneDeep, mapValues, merge } from 'es-toolkit'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { getLocales } from 'react-native-localize'

import { en } from './resources/en/index.js'
import { ja } from './resources/ja/index.js'

// Each language under its own name, so that it can be found from any other.
export const LANGUAGE_NAMES = { en: 'English', ja: '日本語' }

export const languageFor = setting =>
  [setting, ...getLocales().map(locale => locale.languageCode), 'en'].find(
    language => language in LANGUAGE_NAMES
  )

export const i18n = createInstance()

i18n.use(initReactI18next).init({
  resources: mapValues({ en, ja }, files => ({
    translation: files.reduce((all, file) => merge(all, cloneDeep(file)), {})
  })),
  lng: languageFor('system'),
  fallbackLng: 'en',
  initAsync: false,
  // Strings are drawn as text, never as markup.
  interpolation: { escapeValue: false }
})
