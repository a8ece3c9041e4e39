import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import appLock from './en/appLock.json';
import auth from './en/auth.json';
import board from './en/board.json';
import cases from './en/cases.json';
import common from './en/common.json';
import couple from './en/couple.json';
import energy from './en/energy.json';
import errors from './en/errors.json';
import help from './en/help.json';
import home from './en/home.json';
import notifications from './en/notifications.json';
import settings from './en/settings.json';
import verdict from './en/verdict.json';
import writing from './en/writing.json';

const namespaces = {
  appLock,
  auth,
  board,
  cases,
  common,
  couple,
  energy,
  errors,
  help,
  home,
  notifications,
  settings,
  verdict,
  writing,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof namespaces;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: namespaces },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
