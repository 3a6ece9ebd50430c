import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/i18n';
import { SegmentedControl } from '@/ui/components';

// Each language is named in itself, so that its readers can find it.
const LANGUAGE_OPTIONS = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageToggle(): ReactElement {
  const { t } = useTranslation();
  const { language, changeLanguage } = useLanguage();

  return (
    <SegmentedControl
      label={t('language.label')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(selectedLanguage) => void changeLanguage(selectedLanguage)}
    />
  );
}
