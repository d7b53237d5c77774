import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLanguage, LanguageContext } from './language';

/** One subscription for the app: `useTranslation` is too costly to call in every row. */
export default function LanguageProvider({ children }: { children: ReactNode }) {
  useTranslation();
  return <LanguageContext value={currentLanguage()}>{children}</LanguageContext>;
}
