import type { ParseKeys } from 'i18next';

type MessageKey = ParseKeys;

/** A sentence as data, so that pure code can say things without knowing the language. */
export interface Message {
  key: MessageKey;
  values?: Readonly<Record<string, string | number>>;
}
