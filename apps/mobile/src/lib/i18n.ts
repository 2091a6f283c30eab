import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { en } from '@/locales/en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
    strictKeyChecks: true
  }
}

/** Components use `useTranslation`. Other code uses this. */
export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Text is never rendered as markup.
  interpolation: { escapeValue: false },
})
