import type { Center } from '@larkshift/domain/company/center';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

export function CenterRow({ center, onPress }: { center: Center; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return center.archived ? (
    <ListRow
      leading={<IconTile icon="archive-outline" tone="muted" />}
      title={center.name}
      value={t('company.centers.restore')}
      onPress={onPress}
    />
  ) : (
    <ListRow
      leading={<IconTile icon="business-outline" tone="primary" />}
      title={center.name}
      subtitle={t('company.centers.radiusSummary', { radiusM: center.radiusM })}
      onPress={onPress}
    />
  );
}
