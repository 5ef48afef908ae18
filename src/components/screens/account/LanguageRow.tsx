import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useLanguage } from '@/hooks/account/useLanguage';
import { LANGUAGES } from '@/i18n/language';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="language-outline" tone="muted" />}
        title={t('account.language')}
        value={t(`account.languages.${language}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('account.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`account.languages.${value}`) }))}
          value={language}
          onSelect={setLanguage}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
