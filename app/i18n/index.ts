export { localNow, now, today, useIsAbroad, useNow, useToday } from './clock';
export { defineWords, type Translate, type WordKey } from './defineWords';
export { currentFormat, useFormat, useZoneNote, type Format } from './format';
export { currentLanguage, LANGUAGE_NAMES, useLanguage } from './language';
