// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './locales/en/common';
import documents from './locales/en/documents';
import errors from './locales/en/errors';
import files from './locales/en/files';
import notes from './locales/en/notes';
import reminders from './locales/en/reminders';
import settings from './locales/en/settings';
import sharing from './locales/en/sharing';
import shell from './locales/en/shell';
import signIn from './locales/en/signIn';
import tasks from './locales/en/tasks';
import validation from './locales/en/validation';
import viewer from './locales/en/viewer';

const modules = {
  common,
  documents,
  files,
  notes,
  reminders,
  settings,
  sharing,
  shell,
  signIn,
  tasks,
  viewer,
};

function mergeSection(sectionName, sharedTexts) {
  return Object.assign(
    {},
    sharedTexts,
    ...Object.values(modules).map((texts) => texts[sectionName]),
  );
}

const translation = {
  ...modules,
  errors: mergeSection('errors', errors),
  validation: mergeSection('validation', validation),
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
