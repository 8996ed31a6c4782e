import { LIMITS } from '@varsity99/core';
import { I18n } from 'i18n-js';

import en from './en.json';

/** The dotted paths of `T` that end at a text or at a set of plural forms. */
type TextPath<T> = {
  [K in keyof T & string]: T[K] extends string | { other: string } ? K : `${K}.${TextPath<T[K]>}`;
}[keyof T & string];

type TextKey = TextPath<typeof en>;

const i18n = new I18n({ en });

/** Looks up a text. A `count` in `values` selects the plural form. */
export function getText(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}

/** Looks up a form field's error: a schema's message or a request's error code. */
export function getFieldErrorText(messageKey: string): string {
  return i18n.t(`validation.${messageKey}`, {
    ...LIMITS,
    defaults: [{ scope: `errors.${messageKey}` }, { scope: 'errors.invalidInput' }],
  });
}
