import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

/** Components use `useTranslation`. Other code uses this. */
export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {},
  initAsync: false,
  // Text is never rendered as markup.
  interpolation: { escapeValue: false },
})
