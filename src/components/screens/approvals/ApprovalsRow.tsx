import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatPendingCount } from '@/hooks/approvals/usePendingApprovalCount';
import { usePendingApprovals } from '@/hooks/approvals/usePendingApprovals';

export function ApprovalsRow(): ReactNode {
  const { t } = useTranslation();
  const count = usePendingApprovals().data?.length;
  const pendingCount = count ? formatPendingCount(count) : null;
  const idleSubtitle = count === 0 ? t('approvals.nothingWaiting') : undefined;
  return (
    <Section>
      <ListRow
        leading={<IconTile icon="checkmark-done-outline" tone="primary" />}
        title={t('approvals.title')}
        subtitle={pendingCount ? t('approvals.waiting', { pendingCount }) : idleSubtitle}
        trailing={pendingCount && <Badge label={pendingCount} tone="warning" />}
        onPress={() => router.push('/team/approvals')}
      />
    </Section>
  );
}
