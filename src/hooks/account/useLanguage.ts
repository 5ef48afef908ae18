import { useTranslation } from 'react-i18next';

import { type Language, toLanguage } from '@/i18n/language';
import { setAuthLanguage } from '@/services/account.service';
import { writeStoredValue } from '@/services/localStorage.service';
import { LANGUAGE_PREFERENCE } from '@/services/preferences.service';

import { showError } from '../feedback/outcomeFeedback';
import { useDependencies } from '../useDependencies';

export function useLanguage(): { language: Language; setLanguage: (language: Language) => void } {
  const { i18n } = useTranslation();
  const { backend } = useDependencies();
  return {
    language: toLanguage(i18n.language),
    setLanguage: (language) => {
      setAuthLanguage(backend, language);
      Promise.all([
        i18n.changeLanguage(language),
        writeStoredValue(LANGUAGE_PREFERENCE, language),
      ]).catch(showError);
    },
  };
}
