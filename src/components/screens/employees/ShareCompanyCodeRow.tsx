import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { showError } from '@/hooks/feedback/outcomeFeedback';
import { useSession } from '@/hooks/session/useSession';
import { useDependencies } from '@/hooks/useDependencies';

export function ShareCompanyCodeRow(): ReactNode {
  const { t } = useTranslation();
  const { localFiles } = useDependencies();
  const { name, code } = useSession().company;
  const instructions = t('employees.shareCode.text', { company: name, code });
  return (
    <ListRow
      leading={<IconTile icon="share-outline" tone="primary" />}
      title={t('employees.shareCode.title')}
      subtitle={t('employees.shareCode.subtitle', { code })}
      onPress={() => void localFiles.shareText(instructions).catch(showError)}
    />
  );
}
